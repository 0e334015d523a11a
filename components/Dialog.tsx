import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { layout } from '../constants/layout';
import { spacing, type Colors } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

export interface DialogContent {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogProps extends DialogContent {
  onAnswer(isConfirmed: boolean): void;
}

export function Dialog({ title, message, confirmLabel, cancelLabel, isDestructive, onAnswer }: DialogProps) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.content}>
        <Card style={styles.dialog}>
          <AppText role="heading" aria-level={1} variant="title">
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
          <View style={layout.wrappingRow}>
            <Button
              variant="outlined"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => onAnswer(false)}
              style={styles.button}
            />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
              style={styles.button}
            />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
    content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
    dialog: { ...layout.centered, maxWidth: 400, padding: 20, gap: spacing.lg },
    button: { flexGrow: 1, maxWidth: '100%' },
  });
}
