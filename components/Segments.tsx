import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_BAR_FONT_SCALE, radii, spacing, type Colors } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  label: string;
  segments: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  style?: StyleProp<ViewStyle>;
}

/** Switches between views of the same content. */
export function Segments<Value extends string>({ label, segments, value, onChange, style }: SegmentsProps<Value>) {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" aria-label={label} style={[styles.list, style]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              align="center"
              color={isSelected ? 'onBrand' : 'secondaryText'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    segment: {
      flexGrow: 1,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.segment,
      backgroundColor: colors.mutedFill,
    },
    selected: { backgroundColor: colors.brand },
  });
}
