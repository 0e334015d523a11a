import type { StaticScreenProps } from '@react-navigation/native';
import { minutesInHour } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MultiChoiceField } from '../../components/ChoiceField';
import { DateTimeField } from '../../components/DateTimeField';
import { buildMemberChoices } from '../../components/memberChoices';
import { ScrollBody } from '../../components/ScrollBody';
import { Card } from '../../components/Card';
import { Stepper } from '../../components/Stepper';
import { Field } from '../../components/Field';
import { layout } from '../../constants/layout';
import { addDaysToDate, getDateInZone } from '../../domain/calendars/dates';
import type { SlotSearch } from '../../domain/calendars/freeSlots';
import { pickLater } from '../../domain/time/timestamps';
import { useHousehold, useMembers } from '../../hooks/useHousehold';
import { useNow } from '../../hooks/useNow';
import { getLocalDate } from '../../lib/calendars/localDates';
import { Screen } from '../frame/Screen';
import { FreeSlotList } from './FreeSlotList';

const DURATIONS_MIN = [15, 30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 480];
const DEFAULT_DAY_COUNT = 7;

export default function FindTimeScreen({ route }: StaticScreenProps<{ memberIds: string[] }>) {
  const { t } = useTranslation();
  const members = useMembers();
  const now = useNow();
  const today = getDateInZone(now, useHousehold().time_zone);
  const [search, setSearch] = useState<SlotSearch>({
    memberIds: route.params.memberIds.length > 0 ? route.params.memberIds : members.map(({ id }) => id),
    durationMin: minutesInHour,
    firstDate: today,
    lastDate: addDaysToDate(today, DEFAULT_DAY_COUNT - 1),
  });
  const changeSearch = (changes: Partial<SlotSearch>) => setSearch({ ...search, ...changes });
  const changeFirstDate = (firstDate: string) =>
    changeSearch({ firstDate, lastDate: pickLater(firstDate, search.lastDate) });
  const peopleError = search.memberIds.length === 0 ? t('calendar.findTime.noPeople') : undefined;
  const rangeError = search.lastDate < pickLater(search.firstDate, today) ? t('calendar.findTime.badRange') : undefined;

  function formatDuration() {
    const [hours, minutes] = [Math.floor(search.durationMin / minutesInHour), search.durationMin % minutesInHour];
    if (hours === 0) return t('calendar.findTime.minutes', { count: minutes });
    return minutes === 0
      ? t('calendar.findTime.hours', { count: hours })
      : t('calendar.findTime.hoursAndMinutes', { hours, minutes });
  }

  return (
    <Screen emoji="🕒" title={t('calendar.findTime.title')}>
      <ScrollBody>
        <Card>
          <MultiChoiceField
            label={t('calendar.findTime.people')}
            error={peopleError}
            choices={buildMemberChoices(members)}
            value={search.memberIds}
            onChange={(memberIds) => changeSearch({ memberIds })}
          />
          <Field label={t('calendar.findTime.howLong')}>
            <Stepper
              label={t('calendar.findTime.duration')}
              valueText={formatDuration()}
              value={DURATIONS_MIN.indexOf(search.durationMin)}
              min={0}
              max={DURATIONS_MIN.length - 1}
              onChange={(index) => changeSearch({ durationMin: DURATIONS_MIN[index] })}
            />
          </Field>
          <View style={styles.dates}>
            <DateTimeField
              isDateOnly
              label={t('calendar.findTime.from')}
              value={parseISO(search.firstDate)}
              onChange={(date) => changeFirstDate(getLocalDate(date))}
            />
            <DateTimeField
              isDateOnly
              label={t('calendar.findTime.to')}
              error={rangeError}
              value={parseISO(search.lastDate)}
              onChange={(date) => changeSearch({ lastDate: getLocalDate(date) })}
              style={layout.shrink}
            />
          </View>
        </Card>
        {!peopleError && !rangeError && <FreeSlotList search={search} now={now} />}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ dates: { ...layout.wrappingRow, alignItems: 'flex-start' } });
