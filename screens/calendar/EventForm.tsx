import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '../../components/DateTimeField';
import { FormTextField } from '../../components/FormTextField';
import { RecurrenceField } from '../../components/RecurrenceField';
import { SwitchRow } from '../../components/SwitchRow';
import type { Occurrence } from '../../domain/calendars/occurrences';
import type { EventFields } from '../../domain/calendars/schemas';
import { createEventFormSchema } from '../../domain/calendars/seriesEdits';
import { useEventActions } from '../../hooks/useEventActions';
import { useHousehold } from '../../hooks/useHousehold';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getDateSpan, getLocalDate } from '../../lib/calendars/localDates';
import { FormSheet } from '../frame/FormSheet';
import { EventTimeFields } from './EventTimeFields';
import { PeopleAndColorFields } from './PeopleAndColorFields';

const DEFAULT_REPEAT_MONTH_COUNT = 3;

interface EventFormProps {
  initialFields: EventFields;
  /** Undefined for a new event. */
  occurrence?: Occurrence;
}

export function EventForm({ initialFields, occurrence }: EventFormProps) {
  const { t } = useTranslation();
  const { time_zone: timeZone } = useHousehold();
  const { createEvent, editEvent, deleteEvent } = useEventActions();
  const { control, formState, setValue, trigger, submitForm } = useSchemaForm(
    createEventFormSchema(timeZone),
    initialFields,
  );
  const fields = useWatch({ control, compute: (values: EventFields) => values });

  function changeFields(changes: Partial<EventFields>) {
    for (const [name, value] of Object.entries(changes))
      setValue(name as keyof EventFields, value, { shouldDirty: true });
    void trigger(['end_at', 'repeat_until']);
  }

  function toggleEndDate(hasEndDate: boolean) {
    const defaultEnd = addMonths(parseISO(getDateSpan(fields).firstDate), DEFAULT_REPEAT_MONTH_COUNT);
    changeFields({ repeat_until: hasEndDate ? getLocalDate(defaultEnd) : null });
  }

  return (
    <FormSheet
      title={t(occurrence ? 'calendar.editor.editTitle' : 'calendar.editor.newTitle')}
      isDirty={formState.isDirty}
      onSave={() => submitForm((values) => (occurrence ? editEvent(occurrence, values) : createEvent(values)))}
      onDelete={occurrence && (() => deleteEvent(occurrence))}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('calendar.editor.title')}
        placeholder={t('calendar.editor.titlePlaceholder')}
        autoFocus={!occurrence}
      />
      <EventTimeFields value={fields} onChange={changeFields} endError={formState.errors.end_at?.message} />
      <PeopleAndColorFields subject="event" value={fields} onChange={changeFields} />
      <RecurrenceField
        value={fields.recurrence_rule}
        onChange={(rule) => changeFields({ recurrence_rule: rule, repeat_until: rule && fields.repeat_until })}
      />
      {fields.recurrence_rule !== null && (
        <SwitchRow
          label={t('calendar.editor.hasEndDate')}
          value={fields.repeat_until !== null}
          onChange={toggleEndDate}
        />
      )}
      {fields.repeat_until !== null && (
        <DateTimeField
          isDateOnly
          label={t('calendar.editor.repeatUntil')}
          error={formState.errors.repeat_until?.message}
          value={parseISO(fields.repeat_until)}
          onChange={(date) => changeFields({ repeat_until: getLocalDate(date) })}
        />
      )}
    </FormSheet>
  );
}
