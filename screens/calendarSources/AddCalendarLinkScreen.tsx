import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MultiChoiceField } from '../../components/ChoiceField';
import { FormTextField } from '../../components/FormTextField';
import { buildMemberChoices } from '../../components/memberChoices';
import { RequestStatus } from '../../components/RequestStatus';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { feedFieldsSchema, type FeedFields } from '../../domain/calendars/feedLink';
import { useAddFeed } from '../../hooks/useCalendarConnections';
import { useMembers } from '../../hooks/useHousehold';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormSheet } from '../frame/FormSheet';

const BLANK_FIELDS = { url: '', name: '', member_ids: [] as string[], busy_only: false, shared: true };

export default function AddCalendarLinkScreen() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const members = useMembers();
  // One id for every attempt, so that a retry after a lost reply adds nothing.
  const [id] = useState(useServices().createId);
  const request = useAddFeed();
  const { control, formState, submitForm } = useSchemaForm(feedFieldsSchema, BLANK_FIELDS);

  async function addFeed(fields: FeedFields) {
    // `request` holds the error for the form to show.
    const feed = await request.mutateAsync({ ...fields, id }).catch(() => null);
    if (!feed) return false;
    const { name, skipped_count: count } = feed;
    showToast({
      message: count > 0 ? t('calendar.feed.addedWithSkips', { name, count }) : t('calendar.feed.added', { name }),
    });
    return true;
  }

  return (
    <FormSheet
      title={t('calendar.feed.add')}
      saveLabel={t('calendar.feed.save')}
      isDirty={formState.isDirty}
      onSave={() => submitForm(addFeed)}
    >
      <FormTextField
        control={control}
        name="url"
        label={t('calendar.feed.link')}
        hint={t('calendar.feed.linkHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <RequestStatus request={request} />
      <FormTextField
        control={control}
        name="name"
        label={t('calendar.feed.name')}
        placeholder={t('calendar.feed.namePlaceholder')}
      />
      <Controller
        control={control}
        name="member_ids"
        render={({ field }) => (
          <MultiChoiceField
            label={t('calendar.people.source.label')}
            hint={t('calendar.people.source.hint')}
            choices={buildMemberChoices(members)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="busy_only"
        render={({ field }) => (
          <SwitchRow
            label={t('calendar.sources.busyOnly')}
            hint={t('calendar.sources.busyOnlyHint')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormSheet>
  );
}
