import { type StaticScreenProps } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../components/SwitchRow';
import { useConfirmDelete } from '../../contexts/DialogContext';
import type { CalendarSource } from '../../domain/calendars/types';
import { pickChangedFields } from '../../domain/sync/changedFields';
import { useCommit } from '../../hooks/useCommit';
import { useCurrentMember } from '../../hooks/useHousehold';
import { useRow } from '../../hooks/useRows';
import { PeopleAndColorFields } from '../calendar/PeopleAndColorFields';
import { FormSheet } from '../frame/FormSheet';
import { NoticeSheet } from '../frame/NoticeSheet';

function OptionsForm({ source }: { source: CalendarSource }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const confirmDelete = useConfirmDelete();
  const { id, name } = source;
  const isOwnSource = source.member_id === useCurrentMember().id;
  const [fields, setFields] = useState(pick(source, ['busy_only', 'member_ids', 'color']));
  const changes = pickChangedFields(source, fields);
  const isDirty = Object.keys(changes).length > 0;

  async function saveChanges() {
    return (
      !isDirty ||
      commit(
        [{ table: 'calendar_sources', op: 'update', payload: { ...changes, id } }],
        t('calendar.toasts.sourceSaved'),
      )
    );
  }

  async function confirmAndDelete() {
    const isConfirmed = await confirmDelete({
      title: t('calendar.feed.deleteTitle'),
      message: t('calendar.feed.deleteMessage', { name }),
    });
    return isConfirmed && commit([{ table: 'calendar_sources', op: 'delete', payload: { id } }]);
  }

  return (
    <FormSheet
      title={name}
      isDirty={isDirty}
      onSave={saveChanges}
      onDelete={isOwnSource && source.provider === 'feed' ? confirmAndDelete : undefined}
    >
      {isOwnSource && source.shared && (
        <SwitchRow
          label={t('calendar.sources.busyOnly')}
          hint={t('calendar.sources.busyOnlyHint')}
          value={fields.busy_only}
          onChange={(isBusyOnly) => setFields({ ...fields, busy_only: isBusyOnly })}
        />
      )}
      <PeopleAndColorFields
        subject="source"
        value={fields}
        onChange={(change) => setFields({ ...fields, ...change })}
      />
    </FormSheet>
  );
}

export default function CalendarOptionsScreen({ route }: StaticScreenProps<{ sourceId: string }>) {
  const { t } = useTranslation();
  const [source] = useState(useRow('calendar_sources', route.params.sourceId));
  if (source) return <OptionsForm source={source} />;
  return <NoticeSheet title={t('calendar.title')} message={t('calendar.sources.missing')} />;
}
