import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { layout } from '../../constants/layout';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { useSuggestions } from '../../hooks/useShoppingList';

interface SuggestionRowProps {
  typedName: string;
  onSelect(name: string): void;
}

/** With nothing to suggest, a hint keeps the row's height, so that the list below stays where it is. */
export function SuggestionRow({ typedName, onSelect }: SuggestionRowProps) {
  const { t } = useTranslation();
  const suggestions = useSuggestions(typedName);

  if (suggestions.length === 0) {
    return (
      <View style={styles.row}>
        <Icon name="bulb-outline" size={16} color="secondaryText" />
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3} style={layout.shrink}>
          {t('shopping.add.hint')}
        </AppText>
      </View>
    );
  }
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false}>
      <View role="group" aria-label={t('shopping.add.suggestions')} style={styles.row}>
        {suggestions.map((name) => (
          <Chip
            key={name}
            label={name}
            accessibilityLabel={t('shopping.add.addNamed', { name })}
            leading={<Icon name="add" size={16} color="accent" />}
            onPress={() => onSelect(name)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, minHeight: MIN_TOUCH_SIZE + 2 * spacing.sm, paddingHorizontal: spacing.lg },
});
