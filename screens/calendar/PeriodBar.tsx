import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { LiveText } from '../../components/LiveText';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/layout';
import { spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { formatPeriod } from '../../lib/calendars/formatEvents';
import { addPeriods, type CalendarView } from '../../lib/calendars/localDates';
import { MAX_GRID_FONT_SCALE } from './gridMetrics';

interface PeriodBarProps {
  view: CalendarView;
  date: string;
  today: string;
  onChange(date: string): void;
}

/** Names the day, week or month on screen, and moves to another. */
export function PeriodBar({ view, date, today, onChange }: PeriodBarProps) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <LiveText
        role="heading"
        aria-level={2}
        variant="title"
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={layout.fill}
      >
        {formatPeriod(date, view, today)}
      </LiveText>
      <IconButton
        icon="chevron-back"
        label={t(`calendar.previous.${view}`)}
        onPress={() => onChange(addPeriods(date, view, -1))}
      />
      <Touchable aria-label={t('calendar.goToToday')} onPress={() => onChange(today)}>
        <AppText variant="label" color="accent" align="center" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
          {t('common.today')}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t(`calendar.next.${view}`)}
        onPress={() => onChange(addPeriods(date, view, 1))}
      />
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
  });
}
