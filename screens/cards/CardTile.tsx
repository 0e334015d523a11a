import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { pickTextColor } from '../../components/contrast';
import { Touchable } from '../../components/Touchable';
import { radii, spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import type { LoyaltyCard } from '../../domain/cards/types';

const SUFFIX_LENGTH = 4;

/** The end of the number tells apart two cards from one store. */
export function CardTile({ card, onPress }: { card: LoyaltyCard; onPress(): void }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const textStyle = { color: pickTextColor(card.color) };
  const suffix = [...card.number.replace(/[\s-]/g, '')].slice(-SUFFIX_LENGTH).join('');
  return (
    <Touchable
      aria-label={t('cards.tileLabel', { store: card.store_name, suffix })}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: card.color }]}
    >
      <View style={[styles.ring, { borderColor: textStyle.color }]} />
      <AppText variant="button" numberOfLines={2} style={textStyle}>
        {card.store_name}
      </AppText>
      <AppText variant="label" numberOfLines={1} style={textStyle}>
        •••• {suffix}
      </AppText>
    </Touchable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    tile: {
      flexGrow: 1,
      justifyContent: 'space-between',
      gap: spacing.md,
      minHeight: 108,
      padding: spacing.md,
      overflow: 'hidden',
      borderWidth: StyleSheet.hairlineWidth,
      borderRadius: radii.card,
      borderColor: colors.border,
    },
    ring: {
      position: 'absolute',
      right: -52,
      bottom: -52,
      width: 104,
      height: 104,
      borderWidth: 20,
      borderRadius: radii.round,
      opacity: 0.16,
    },
  });
}
