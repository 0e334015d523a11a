import { useEffect } from 'react';
import { StyleSheet, Text } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming, Easing } from 'react-native-reanimated';

import { radii, spacing } from '../constants/theme';
import { pickTextColor } from './contrast';
import { useIsMotionReduced } from './useIsMotionReduced';

export const COMPLETION_FEEDBACK_MS = 800;

export interface CompletionPillProps {
  label: string;
  color: string;
  /** The window coordinate that the pill rises from. */
  top: number;
}

const RISE_DISTANCE = 56;

/** Pops above a ticked task, rises and fades. With reduced motion it stays still. The toast announces the same. */
export function CompletionPill({ label, color, top }: CompletionPillProps) {
  const isMotionReduced = useIsMotionReduced();
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.7, 1], [0, 1, 1, 0]),
    transform: [
      { translateY: -RISE_DISTANCE * progress.get() },
      { scale: interpolate(progress.get(), [0, 0.2, 0.35, 1], [0.75, 1.15, 1, 1]) },
    ],
  }));

  useEffect(() => progress.set(withTiming(1, { duration: COMPLETION_FEEDBACK_MS, easing: Easing.linear })), [progress]);

  return (
    <Animated.View
      aria-hidden
      style={[styles.pill, { top, backgroundColor: color }, !isMotionReduced && animatedStyle]}
    >
      <Text allowFontScaling={false} style={[styles.label, { color: pickTextColor(color) }]}>
        ✓ {label}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    pointerEvents: 'none',
  },
  label: { fontSize: 20, fontWeight: '800' },
});
