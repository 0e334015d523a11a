import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { TextField } from '../../components/TextField';
import { searchTimeZones } from '../../domain/households/timeZoneSearch';
import { toWallClock } from '../../domain/time/wallClock';
import { useNow } from '../../hooks/useNow';
import { getDeviceTimeZone } from '../../lib/device/locale';
import { formatTime } from '../../lib/format/dates';

interface TimeZoneFieldProps {
  value: string;
  onChange(timeZone: string): void;
}

export function TimeZoneField({ value, onChange }: TimeZoneFieldProps) {
  const { t } = useTranslation();
  const now = useNow();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchTimeZones(query), [query]);
  const deviceTimeZone = getDeviceTimeZone();
  const formatCurrentTime = (timeZone: string) => formatTime(toWallClock(now, timeZone));

  function selectTimeZone(timeZone: string) {
    onChange(timeZone);
    setQuery('');
  }

  return (
    <>
      <Field label={t('members.household.timeZone')} hint={t('members.household.timeZoneHint')}>
        <ListGroup>
          <ListRow
            emoji="🌍"
            title={value.replaceAll('_', ' ')}
            subtitle={t('members.household.currentTime', { time: formatCurrentTime(value) })}
          />
        </ListGroup>
      </Field>
      {value !== deviceTimeZone && (
        <Button
          variant="tinted"
          label={t('members.household.useDeviceZone')}
          onPress={() => selectTimeZone(deviceTimeZone)}
        />
      )}
      <TextField
        label={t('members.household.search')}
        placeholder={t('members.household.searchPlaceholder')}
        hint={query.trim() && matches.length === 0 ? t('members.household.noMatch') : undefined}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
      />
      {matches.length > 0 && (
        <ListGroup>
          {matches.map(({ name, mainCities, countryName }) => (
            <ListRow
              key={name}
              title={mainCities.join(', ')}
              subtitle={`${countryName} · ${formatCurrentTime(name)}`}
              onPress={() => selectTimeZone(name)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
