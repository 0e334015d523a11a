import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Emoji } from '../../components/Emoji';
import { LiveText } from '../../components/LiveText';
import { ProgressBar } from '../../components/ProgressBar';
import { layout } from '../../constants/layout';
import type { Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { FREE_IMPORTS_PER_MONTH } from '../../domain/recipes/quota';
import { useHasPremium } from '../../hooks/useHasPremium';
import { useHousehold } from '../../hooks/useHousehold';
import { useRemainingImportCount } from '../../hooks/useRecipeImport';
import { formatWithPattern } from '../../lib/format/dates';

function ImportUsage() {
  const { t } = useTranslation();
  const used = FREE_IMPORTS_PER_MONTH - useRemainingImportCount();
  const label = t('plan.status.importsUsed', { used, total: FREE_IMPORTS_PER_MONTH });
  return (
    <View style={layout.column}>
      <AppText variant="label">{label}</AppText>
      <ProgressBar label={label} value={used} total={FREE_IMPORTS_PER_MONTH} color="accent" />
    </View>
  );
}

export function PlanStatus() {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const household = useHousehold();
  const hasPremium = useHasPremium();
  const date =
    household.plan_expires_at && formatWithPattern(household.plan_expires_at, t('common.formats.dayWithYear'));

  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="eyebrow" color="accent">
            {t('plan.status.label')}
          </AppText>
          <LiveText variant="greeting">{t(hasPremium ? 'plan.names.premium' : 'plan.names.free')}</LiveText>
        </View>
        <Emoji symbol={hasPremium ? '✨' : '🌱'} size={36} />
      </View>
      {hasPremium && <AppText>{date ? t('plan.status.activeUntil', { date }) : t('plan.status.active')}</AppText>}
      {!hasPremium && date !== null && <AppText>{t('plan.status.lapsed', { date })}</AppText>}
      {!hasPremium && <ImportUsage />}
    </Card>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({ card: { borderColor: colors.heroBorder, backgroundColor: colors.panelFill } });
}
