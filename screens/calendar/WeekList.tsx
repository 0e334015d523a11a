import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ListGroup } from '../../components/ListGroup';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { formatDate } from '../../lib/calendars/formatEvents';
import { includesDate } from '../../lib/calendars/localDates';
import { EmptyDayRow } from './EmptyDayRow';
import { EventRow } from './EventRow';
import type { CalendarViewProps } from './viewProps';

/** The week as a list of days, for a screen that is too narrow for seven columns. It opens at `startDate`. */
export function WeekList({ dates, startDate, entries, now, onCreate }: CalendarViewProps & { startDate: string }) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);

  function scrollToStartDate(date: string, y: number) {
    if (date !== startDate || hasScrolled.current) return;
    hasScrolled.current = true;
    scrollViewRef.current?.scrollTo({ y: y - spacing.sm, animated: false });
  }

  return (
    <ScrollView ref={scrollViewRef} tabIndex={0} contentContainerStyle={styles.content}>
      {dates.map((date) => {
        const dayEntries = entries.filter((entry) => includesDate(entry, date));
        return (
          <View key={date} onLayout={({ nativeEvent }) => scrollToStartDate(date, nativeEvent.layout.y)}>
            <ListGroup title={formatDate(date, t('common.formats.longDay'))}>
              {dayEntries.map((entry) => (
                <EventRow key={entry.key} entry={entry} now={now} date={date} />
              ))}
              {dayEntries.length === 0 && <EmptyDayRow date={date} onCreate={onCreate} />}
            </ListGroup>
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { ...layout.listContent, gap: spacing.lg } });
