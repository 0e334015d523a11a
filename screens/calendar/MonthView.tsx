import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { layout } from '../../constants/layout';
import { spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { formatDate } from '../../lib/calendars/formatEvents';
import { includesDate } from '../../lib/calendars/localDates';
import { ConnectPrompt } from './ConnectPrompt';
import { DateGrid } from './DateGrid';
import { EmptyDayRow } from './EmptyDayRow';
import { EventRow } from './EventRow';
import type { CalendarViewProps } from './viewProps';

/** The month's grid, over the selected day's events. */
export function MonthView({ onCreate, ...gridProps }: CalendarViewProps) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { selectedDate, entries, now } = gridProps;

  return (
    <FlashList
      data={entries.filter((entry) => includesDate(entry, selectedDate))}
      keyExtractor={(entry) => entry.key}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <Card isFlush style={styles.card}>
          <EventRow entry={item} now={now} date={selectedDate} />
        </Card>
      )}
      ListHeaderComponent={
        <>
          <View style={styles.grid}>
            <DateGrid {...gridProps} showsMarks />
          </View>
          <View style={styles.heading}>
            <SectionHeading title={formatDate(selectedDate, t('common.formats.longDay'))} />
          </View>
        </>
      }
      ListEmptyComponent={
        <Card isFlush style={styles.card}>
          <EmptyDayRow date={selectedDate} onCreate={onCreate} />
        </Card>
      }
      ListFooterComponent={onCreate && <ConnectPrompt style={styles.card} />}
    />
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    content: { paddingBottom: layout.listContent.paddingBottom },
    grid: {
      paddingHorizontal: spacing.xs,
      paddingTop: spacing.sm,
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    heading: { padding: spacing.lg, paddingBottom: spacing.sm },
    card: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  });
}
