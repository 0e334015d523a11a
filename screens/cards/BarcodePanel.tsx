import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { MAX_BAR_FONT_SCALE, MAX_CONTENT_WIDTH, spacing, type Colors } from '../../constants/theme';
import { useStyles, useTheme } from '../../contexts/ThemeContext';
import { formatCardNumber } from '../../domain/cards/cardNumber';
import { encodeBarcode } from '../../domain/cards/encodeBarcode';
import { layOutBarcode } from '../../domain/cards/layOutBarcode';
import type { CardCode } from '../../domain/cards/types';

/** The page's gutters and the borders of the Card around the panel. */
const HORIZONTAL_INSET = 2 * (spacing.lg + 1);
/** The detail screen's header, title band, store name and sync banner. */
const VERTICAL_INSET = 250;
/** A longer number is set one size smaller. */
const MAX_SHORT_NUMBER_LENGTH = 24;

/** A card's barcode and number, black on white in both themes. It belongs in a flush, full-width Card. */
export function BarcodePanel({ number, format }: CardCode) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // Derived from the window, not measured, so that the editor's preview and the detail screen agree.
  const width = Math.min(windowSize.width, MAX_CONTENT_WIDTH) - HORIZONTAL_INSET;
  const height = windowSize.height - insets.top - insets.bottom - VERTICAL_INSET;

  const barcode = useMemo(() => {
    const symbol = encodeBarcode({ number, format });
    return symbol && layOutBarcode(symbol, { width, height, pixelRatio: PixelRatio.get() });
  }, [number, format, width, height]);
  const isShort = number.length <= MAX_SHORT_NUMBER_LENGTH;
  const standaloneStyle = isShort ? styles.largeNumber : styles.number;
  const numberStyle = barcode ? isShort && styles.number : standaloneStyle;

  return (
    <View accessibilityIgnoresInvertColors style={styles.panel}>
      {barcode && (
        <View accessible role="img" aria-label={t('cards.barcodeLabel', { format: t(`cards.formats.${format}`) })}>
          <Svg width={barcode.width} height={barcode.height} viewBox={barcode.viewBox}>
            <Path d={barcode.path} fill={colors.barcode} />
          </Svg>
        </View>
      )}
      <AppText
        selectable
        color="barcode"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.text, numberStyle]}
      >
        {formatCardNumber({ number, format })}
      </AppText>
      {!barcode && format !== 'other' && (
        <AppText variant="label" color="barcode" align="center" style={styles.text}>
          {t('cards.tooLongToDraw')}
        </AppText>
      )}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    panel: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl, backgroundColor: colors.barcodeFill },
    text: { alignSelf: 'stretch', paddingHorizontal: spacing.lg, fontVariant: ['tabular-nums'] },
    number: { fontSize: 20, lineHeight: 26, fontWeight: '600', letterSpacing: 1 },
    largeNumber: { paddingVertical: spacing.lg, fontSize: 32, lineHeight: 42, fontWeight: '700' },
  });
}
