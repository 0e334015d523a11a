import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../constants/layout';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing, type Colors } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Emoji } from './Emoji';

interface TitleBandProps {
  emoji: string;
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TitleBand({ emoji, title, leading, trailing }: TitleBandProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.band}>
      <View style={styles.content}>
        <View style={styles.side}>{leading}</View>
        <View style={[layout.row, layout.shrink]}>
          <Emoji symbol={emoji} />
          <AppText
            role="heading"
            aria-level={1}
            variant="pageTitle"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={layout.shrink}
          >
            {title}
          </AppText>
        </View>
        <View style={[styles.side, styles.trailing]}>{trailing}</View>
      </View>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    band: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
    content: {
      ...layout.centered,
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 52,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
    },
    side: { flexDirection: 'row', flexGrow: 1, flexBasis: MIN_TOUCH_SIZE },
    trailing: { justifyContent: 'flex-end' },
  });
}
