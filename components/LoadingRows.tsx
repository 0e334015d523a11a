import { range } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { layout } from '../constants/layout';
import { radii, type Colors } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';

const PULSE_MS = 900;

/** Pulsing blocks in the shape of the rows that are loading. */
export function LoadingRows({ rowCount = 4 }: { rowCount?: number }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const opacity = useSharedValue(0.4);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withRepeat(withTiming(0.9, { duration: PULSE_MS }), -1, true)), [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[layout.column, pulseStyle]}>
      {range(rowCount).map((rowIndex) => (
        <View key={rowIndex} style={styles.row} />
      ))}
    </Animated.View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({ row: { height: 72, borderRadius: radii.card, backgroundColor: colors.border } });
}
