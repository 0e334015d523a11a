import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ColorField } from '../../components/ColorField';
import { FormTextField } from '../../components/FormTextField';
import { useServices } from '../../contexts/ServicesContext';
import { pickLeastUsedColor } from '../../domain/colors';
import { memberProfileSchema, type MemberProfile } from '../../domain/households/schemas';
import { pickChangedFields } from '../../domain/sync/changedFields';
import { useCommit } from '../../hooks/useCommit';
import { useMembers } from '../../hooks/useHousehold';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormSheet } from '../frame/FormSheet';

/** Edits a member's name and color. Without `memberId`, it adds a child who has no account. */
export default function MemberEditorScreen({ route }: StaticScreenProps<{ memberId?: string }>) {
  const { memberId } = route.params;
  const { t } = useTranslation();
  const { createId } = useServices();
  const commit = useCommit();
  const members = useMembers();
  const [initialProfile] = useState<MemberProfile>(() => {
    const member = members.find(({ id }) => id === memberId);
    return {
      display_name: member?.display_name ?? '',
      color: member?.color ?? pickLeastUsedColor(members.map(({ color }) => color)),
    };
  });
  const { control, formState, submitForm } = useSchemaForm(memberProfileSchema, initialProfile);
  const typedName = useWatch({ control, name: 'display_name' });
  const { value: color, onChange: setColor } = useController({ control, name: 'color' }).field;

  function saveProfile(profile: MemberProfile) {
    const name = profile.display_name;
    if (memberId) {
      const payload = { id: memberId, ...pickChangedFields(initialProfile, profile) };
      return commit([{ table: 'members', op: 'update', payload }], t('members.editor.saved', { name }));
    }
    // No Undo: only the owner may remove a member, and only online.
    return commit([{ table: 'members', op: 'insert', payload: { id: createId(), ...profile } }]);
  }

  return (
    <FormSheet
      title={t(memberId ? 'members.editor.editTitle' : 'members.editor.newTitle')}
      isDirty={formState.isDirty}
      onSave={() => submitForm(saveProfile)}
    >
      <View style={styles.preview}>
        <Avatar member={{ display_name: typedName.trim() || '?', color }} size={64} />
      </View>
      <FormTextField
        control={control}
        name="display_name"
        label={t('members.editor.name')}
        hint={memberId ? undefined : t('members.editor.childHint')}
        autoCapitalize="words"
        autoFocus={!memberId}
      />
      <ColorField label={t('members.editor.color')} value={color} onChange={setColor} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center' } });
