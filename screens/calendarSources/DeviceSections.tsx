import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { LoadingRows } from '../../components/LoadingRows';
import { Notice } from '../../components/Notice';
import { useHouseholdSession } from '../../contexts/HouseholdContext';
import { MAX_SOURCE_NAME_LENGTH } from '../../domain/calendars/schemas';
import type { CalendarSource } from '../../domain/calendars/types';
import { truncateLine } from '../../domain/input/text';
import { useDeviceCalendars } from '../../hooks/useDeviceCalendars';
import { useObservable } from '../../hooks/useObservable';
import type { DeviceCalendar } from '../../lib/calendars/deviceCalendars';
import { reportError } from '../../lib/reportError';
import { PermissionNotice } from '../frame/PermissionNotice';
import { SourceCard } from './SourceCard';
import { SourceSection } from './SourceSection';

/** This phone's calendars, then those that the member connected on other phones. `sources` are the member's own. */
export function DeviceSections({ sources }: { sources: CalendarSource[] }) {
  const { t } = useTranslation();
  const errors = useObservable(useHouseholdSession().calendarSync.errors);
  const { device, isError, refetch, requestPermission } = useDeviceCalendars();

  if (isError) {
    return (
      <Notice
        tone="danger"
        message={t('calendar.device.unreadable')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (!device) return <LoadingRows />;

  const { permission, calendars, installationId } = device;
  const [localSources, remoteSources] = partition(sources, (source) => source.installation_id === installationId);
  const missingSources = localSources.filter((source) => !calendars.some(({ id }) => id === source.external_id));

  function renderCalendar(calendar: DeviceCalendar) {
    const name = truncateLine(calendar.name, MAX_SOURCE_NAME_LENGTH) || t('calendar.title');
    const source = localSources.find(({ external_id: externalId }) => externalId === calendar.id);
    const errorCode =
      (source?.shared && errors.shared[source.id]) || (source?.write_target && errors.write_target[source.id]);
    return (
      <SourceCard
        key={calendar.id}
        name={name}
        caption={calendar.accountName}
        source={source}
        identity={{ external_id: calendar.id, name, installation_id: installationId }}
        isWritable={calendar.isWritable}
        problem={errorCode ? t(`calendar.syncErrors.${errorCode}`) : undefined}
      />
    );
  }

  return (
    <>
      <SourceSection title={t('calendar.device.title')}>
        {permission === 'undetermined' && (
          <Card isFlush>
            <ListRow
              emoji="📱"
              title={t('calendar.device.connect')}
              subtitle={t('calendar.device.connectHint')}
              onPress={() => requestPermission().catch(reportError)}
            />
          </Card>
        )}
        {permission === 'denied' && <PermissionNotice message={t('calendar.device.denied')} />}
        {permission === 'granted' && calendars.length === 0 && <Notice message={t('calendar.device.none')} />}
        {calendars.map(renderCalendar)}
        {missingSources.map((source) => (
          <SourceCard
            key={source.id}
            name={source.name}
            source={source}
            problem={permission === 'granted' ? t('calendar.device.missing') : undefined}
          />
        ))}
      </SourceSection>
      <SourceSection title={t('calendar.device.otherPhones')}>
        {remoteSources.map((source) => (
          <SourceCard key={source.id} name={source.name} source={source} />
        ))}
      </SourceSection>
    </>
  );
}
