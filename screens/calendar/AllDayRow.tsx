import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { placeBars } from '../../lib/calendars/timelineLayout';
import { EventBlock } from './EventBlock';
import { EventTarget } from './EventTarget';
import { useGridFontScale } from './gridMetrics';
import type { CalendarViewProps } from './viewProps';

const BAR_GAP = 2;
/** Part of a lane shows, so that people see that the row scrolls. */
const MAX_VISIBLE_LANE_COUNT = 2.5;

/** The all-day and multi-day events above a timeline. */
export function AllDayRow({ dates, entries, now }: Pick<CalendarViewProps, 'dates' | 'entries' | 'now'>) {
  const onlyDate = dates.length === 1 ? dates[0] : undefined;
  const barHeight = MIN_TOUCH_SIZE * Math.max(1, useGridFontScale());
  const laneHeight = barHeight + BAR_GAP;
  const bars = placeBars(entries, dates);
  const laneCount = Math.max(0, ...bars.map((bar) => bar.laneCount));

  return (
    <ScrollView style={{ maxHeight: MAX_VISIBLE_LANE_COUNT * laneHeight }}>
      <View style={{ height: laneCount * laneHeight }}>
        {bars.map(({ entry, start, end, laneIndex }) => {
          const frame = {
            top: laneIndex * laneHeight,
            height: barHeight,
            left: start / dates.length,
            width: (end - start) / dates.length,
          };
          return (
            <Fragment key={entry.key}>
              <EventBlock entry={entry} frame={frame} captionDate={onlyDate} />
              <EventTarget entries={[entry]} now={now} frame={frame} />
            </Fragment>
          );
        })}
      </View>
    </ScrollView>
  );
}
