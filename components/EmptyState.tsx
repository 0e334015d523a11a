import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Emoji } from './Emoji';

interface EmptyStateProps {
  emoji: string;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ emoji, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Emoji symbol={emoji} size={48} />
      <AppText variant="title" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl, maxWidth: '100%' },
});
