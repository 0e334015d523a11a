import { useRef, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../components/useAnnouncement';
import { layout } from '../../constants/layout';
import { radii, spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { parseTaskPhrase, type PhrasePart, type TaskPhrase } from '../../domain/tasks/phrase/parseTaskPhrase';
import { useMembers } from '../../hooks/useHousehold';
import { useNow } from '../../hooks/useNow';
import { getDeviceTimeZone } from '../../lib/device/locale';
import { formatDayAndTime } from '../../lib/format/dates';
import { getLanguage } from '../../lib/format/language';
import { describeRecurrence } from '../../lib/format/recurrence';
import type { TaskFormValues } from './taskFormValues';

const FILLED_FIELDS = ['assignee_id', 'due_at', 'remind_offset_min', 'recurrence_rule'] as const;

function getFilledValues({ assigneeId, dueAt, recurrenceRule }: TaskPhrase): Partial<TaskFormValues> {
  return {
    assignee_id: assigneeId,
    due_at: dueAt,
    remind_offset_min: dueAt ? 0 : undefined,
    recurrence_rule: recurrenceRule,
  };
}

type FastEntryFieldProps = Pick<UseFormReturn<TaskFormValues>, 'control' | 'getValues' | 'setValue'>;

/** A new task's title. A repeat, time or name that is typed here fills in the fields below. */
export function FastEntryField({ control, getValues, setValue }: FastEntryFieldProps) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const members = useMembers();
  const now = useNow();
  const {
    field: { ref, onChange: setTitle },
    fieldState,
  } = useController({ control, name: 'title' });
  const [text, setText] = useState('');
  const [rejectedParts, setRejectedParts] = useState<PhrasePart[]>([]);
  const [phrase, setPhrase] = useState<TaskPhrase>({ title: '', parts: [] });
  const replacedValues = useRef(new Map<string, string | number | null>());

  /** Writes only what changed, and gives a field its value back when "sun" turns out to be "sun cream". */
  function fillFields(previous: Partial<TaskFormValues>, current: Partial<TaskFormValues>) {
    for (const field of FILLED_FIELDS.filter((name) => previous[name] !== current[name])) {
      if (previous[field] === undefined) replacedValues.current.set(field, getValues(field));
      setValue(field, current[field] ?? replacedValues.current.get(field) ?? null);
    }
    // A repeat needs a due date.
    if (getValues('due_at') === null) setValue('recurrence_rule', null);
  }

  function applyText(newText: string, newRejectedParts: PhrasePart[]) {
    const context = { language: getLanguage(), members, now, timeZone: getDeviceTimeZone() };
    const newPhrase = parseTaskPhrase(newText, context, newRejectedParts);
    fillFields(getFilledValues(phrase), getFilledValues(newPhrase));
    setTitle(newPhrase.title);
    setText(newText);
    setRejectedParts(newRejectedParts);
    setPhrase(newPhrase);
  }

  const partLabels: Record<PhrasePart, string> = {
    repeat: describeRecurrence(phrase.recurrenceRule ?? null) ?? '',
    date: phrase.dueAt ? formatDayAndTime(phrase.dueAt, now) : '',
    name: members.find(({ id }) => id === phrase.assigneeId)?.display_name ?? '',
  };
  useAnnouncement(phrase.parts.map((part) => partLabels[part]).join(', '));

  return (
    <View style={layout.column}>
      <TextField
        ref={ref}
        autoFocus
        label={t('tasks.editor.title')}
        placeholder={t('tasks.editor.titlePlaceholder')}
        hint={phrase.parts.length === 0 ? t('tasks.fastEntry.hint') : undefined}
        error={fieldState.error?.message}
        value={text}
        onChangeText={(newText) => applyText(newText, newText === '' ? [] : rejectedParts)}
      />
      {phrase.parts.length > 0 && (
        <View style={styles.panel}>
          <AppText variant="label">{t('tasks.fastEntry.savesAs', { title: phrase.title })}</AppText>
          <View style={layout.wrappingRow}>
            {phrase.parts.map((part) => (
              <Chip
                key={part}
                isSelected
                label={partLabels[part]}
                accessibilityLabel={t('tasks.fastEntry.reject', { value: partLabels[part] })}
                leading={<Icon name="close-circle" size={18} color="onBrand" />}
                onPress={() => applyText(text, [...rejectedParts, part])}
              />
            ))}
          </View>
          <AppText variant="caption" color="secondaryText">
            {t('tasks.fastEntry.rejectHint')}
          </AppText>
        </View>
      )}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    panel: { ...layout.column, padding: spacing.md, borderRadius: radii.button, backgroundColor: colors.panelFill },
  });
}
