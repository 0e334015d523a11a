import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useChoose } from '../contexts/DialogContext';
import { useServices } from '../contexts/ServicesContext';
import type { Occurrence } from '../domain/calendars/occurrences';
import type { EventFields } from '../domain/calendars/schemas';
import {
  buildDeleteDrafts,
  buildEditDrafts,
  getOccurrenceFields,
  type SeriesScope,
} from '../domain/calendars/seriesEdits';
import { useCalendarRows } from './useCalendarRows';
import { useCommit } from './useCommit';

const SCOPES: SeriesScope[] = ['one', 'following', 'all'];

/** Changes to household events. Each asks what it must, and resolves with whether the change was made. */
export function useEventActions() {
  const { t } = useTranslation();
  const commit = useCommit();
  const choose = useChoose();
  const { createId } = useServices();
  const { events, timeZone } = useCalendarRows();
  const environment = { events, timeZone, createId };
  const scopeChoices = SCOPES.map((value) => ({ value, label: t(`calendar.scopes.${value}`) }));

  function createEvent(fields: EventFields) {
    return commit(
      [{ table: 'events', op: 'insert', payload: { ...fields, id: createId() } }],
      t('calendar.toasts.added'),
    );
  }

  async function editEvent(occurrence: Occurrence, fields: EventFields) {
    const { recurrence_rule: rule, repeat_until: repeatUntil } = occurrence.event;
    if (isEqual(fields, getOccurrenceFields(occurrence))) return true;
    const changesRepeat = fields.recurrence_rule !== rule || fields.repeat_until !== repeatUntil;
    const question = {
      title: t('calendar.editor.scopeTitle'),
      message: t('calendar.editor.scopeMessage'),
      choices: scopeChoices.filter(({ value }) => value !== 'one' || !changesRepeat),
    };
    const scope = rule === null ? 'all' : await choose(question);
    return (
      scope !== null && commit(buildEditDrafts(occurrence, fields, scope, environment), t('calendar.toasts.saved'))
    );
  }

  async function deleteEvent(occurrence: Occurrence) {
    const { title, recurrence_rule: rule } = occurrence.event;
    const scope = await choose<SeriesScope>({
      title: t(rule === null ? 'calendar.editor.deleteTitle' : 'calendar.editor.deleteSeriesTitle'),
      message: t('calendar.editor.deleteMessage', { title }),
      choices: rule === null ? [{ value: 'all', label: t('common.delete') }] : scopeChoices,
      isDestructive: true,
    });
    return scope !== null && commit(buildDeleteDrafts(occurrence, scope, environment), t('calendar.toasts.deleted'));
  }

  return { createEvent, editEvent, deleteEvent };
}
