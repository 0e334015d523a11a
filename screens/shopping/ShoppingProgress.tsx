import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { layout } from '../../constants/layout';
import { useShoppingProgress } from '../../hooks/useShoppingList';

export function ShoppingProgress({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { doneCount, totalCount } = useShoppingProgress();

  if (totalCount === 0) {
    return (
      <View style={style}>
        <AppText variant="rowTitle">{t('shopping.empty.title')}</AppText>
      </View>
    );
  }
  return (
    <View style={[layout.column, style]}>
      <View style={layout.row}>
        <AppText variant="rowTitle" style={layout.fill}>
          {doneCount === totalCount
            ? t('shopping.progress.allDone')
            : t('shopping.progress.remaining', { count: totalCount - doneCount })}
        </AppText>
        <AppText variant="label" color="accent">
          {t('shopping.progress.count', { doneCount, totalCount })}
        </AppText>
      </View>
      <ProgressBar label={t('shopping.progress.label')} value={doneCount} total={totalCount} />
    </View>
  );
}
