import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../constants/layout';
import { spacing, type Colors } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { useIsMotionReduced } from './useIsMotionReduced';

export interface DialogContent<Value> {
  title: string;
  message: string;
  choices: { value: Value; label: string }[];
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogProps<Value> extends DialogContent<Value> {
  /** Null cancels. */
  onAnswer(value: Value | null): void;
}

/** A single choice sits beside Cancel. Several are stacked above it. */
export function Dialog<Value>({ title, message, choices, cancelLabel, isDestructive, onAnswer }: DialogProps<Value>) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const isStacked = choices.length > 1;
  const choiceVariant = isStacked ? 'tinted' : 'primary';
  const cancelButton = (
    <Button
      variant="outlined"
      label={cancelLabel ?? t('common.cancel')}
      onPress={() => onAnswer(null)}
      style={layout.grow}
    />
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={() => onAnswer(null)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.content}>
        <Card style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <AppText role="heading" aria-level={1} variant="title">
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
          <View style={isStacked ? layout.column : layout.wrappingRow}>
            {!isStacked && cancelButton}
            {choices.map(({ value, label }) => (
              <Button
                key={label}
                variant={isDestructive ? 'danger' : choiceVariant}
                label={label}
                onPress={() => onAnswer(value)}
                style={layout.grow}
              />
            ))}
            {isStacked && cancelButton}
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
    content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
    dialog: { ...layout.centered, maxWidth: 400, padding: 20, gap: spacing.lg },
  });
}
