import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../constants/layout';
import { radii, spacing, type Colors } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ToastContent {
  message: string;
  action?: { label: string; onPress(): void };
}

// Clears the tab bar and the sync banner, or a sheet's footer.
const BOTTOM_OFFSET = 100;

export function Toast({ message, action, onDismiss }: ToastContent & { onDismiss(): void }) {
  const styles = useStyles(createStyles);
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;

  function handleActionPress() {
    onDismiss();
    action?.onPress();
  }

  return (
    <KeyboardStickyView offset={{ opened: bottom - spacing.sm }} style={[styles.container, { bottom }]}>
      <View role="status" style={styles.toast}>
        <AppText color="onBrand" numberOfLines={4} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={handleActionPress} style={styles.action}>
            <AppText variant="button" color="toastAction">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    container: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
    toast: {
      ...layout.centered,
      flexDirection: 'row',
      maxWidth: 480,
      borderRadius: radii.button,
      backgroundColor: colors.toastFill,
    },
    message: { flex: 1, marginHorizontal: spacing.lg, marginVertical: 14 },
    action: { paddingHorizontal: spacing.lg },
  });
}
