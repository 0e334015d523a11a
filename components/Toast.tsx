import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../constants/layout';
import { MAX_BAR_FONT_SCALE, radii, spacing, TAB_BAR_HEIGHT, TOAST_MIN_HEIGHT, type Colors } from '../constants/theme';
import { SHORT_MOTION_MS } from '../constants/timing';
import { useStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import type { ToastPosition } from './toastPosition';
import { Touchable } from './Touchable';

export interface ToastContent {
  message: string;
  action?: { label: string; onPress(): void };
}

interface ToastProps extends ToastContent {
  position: ToastPosition;
  onDismiss(): void;
}

const SYNC_BANNER_CLEARANCE = 44;

function ToastBar({ message, action, position, onDismiss }: ToastProps) {
  const styles = useStyles(createStyles);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withTiming(1, { duration: SHORT_MOTION_MS })), [opacity]);

  function handleActionPress() {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View role="status" style={[styles.toast, fadeStyle]}>
      <AppText
        color="onBrand"
        numberOfLines={action && position === 'top' ? 1 : 4}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable onPress={handleActionPress} style={styles.action}>
          <AppText variant="button" color="toastAction" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

export function Toast(toastProps: ToastProps) {
  const { position } = toastProps;
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + SYNC_BANNER_CLEARANCE + (position === 'aboveTabBar' ? TAB_BAR_HEIGHT : 0);
  const bar = <ToastBar {...toastProps} />;

  if (position === 'top') return <View style={[styles.container, { top: insets.top + spacing.xs }]}>{bar}</View>;
  return (
    <KeyboardStickyView offset={{ opened: bottom - spacing.sm }} style={[styles.container, { bottom }]}>
      {bar}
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
      minHeight: TOAST_MIN_HEIGHT,
      borderRadius: radii.button,
      backgroundColor: colors.toastFill,
    },
    message: { flex: 1, alignSelf: 'center', marginHorizontal: spacing.lg, marginVertical: spacing.sm },
    action: { paddingHorizontal: spacing.lg },
  });
}
