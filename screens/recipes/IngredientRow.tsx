import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CheckCircle } from '../../components/CheckCircle';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';

interface IngredientRowProps {
  text: string;
  heading: string | undefined;
  isChecked: boolean;
  isOnList: boolean;
  onToggle(): void;
}

export function IngredientRow({ text, heading, isChecked, isOnList, onToggle }: IngredientRowProps) {
  const { t } = useTranslation();
  return (
    <>
      {heading !== undefined && (
        <AppText role="heading" aria-level={4} variant="label" color="accent" style={styles.heading}>
          {heading}
        </AppText>
      )}
      <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle} style={styles.row}>
        <CheckCircle isSelection isChecked={isChecked} />
        <View style={styles.content}>
          <AppText style={layout.shrink}>{text}</AppText>
          {isOnList && <Tag icon="cart-outline" tone="accent" label={t('recipes.detail.onList')} />}
        </View>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: { ...layout.row, gap: spacing.md, paddingVertical: spacing.xs },
  content: { ...layout.wrappingRow, flex: 1, rowGap: 2, justifyContent: 'space-between' },
});
