import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/layout';
import { radii, type Colors } from '../../constants/theme';
import { useStyles, useTheme } from '../../contexts/ThemeContext';
import type { Member } from '../../domain/households/types';

interface PeopleFilterProps {
  members: Member[];
  /** Empty shows everyone. */
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

export function PeopleFilter({ members, selectedIds, onChange }: PeopleFilterProps) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isFiltering = selectedIds.length > 0;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('calendar.filter.label')}
      showsHorizontalScrollIndicator={false}
      style={layout.fill}
    >
      {members.map((member) => {
        const isSelected = selectedIds.includes(member.id);
        return (
          <Touchable
            key={member.id}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t('calendar.filter.member', { name: member.display_name })}
            onPress={() => onChange(xor(selectedIds, [member.id]))}
            style={[styles.member, isSelected && styles.selected]}
          >
            <Avatar member={isFiltering && !isSelected ? { ...member, color: colors.outline } : member} />
          </Touchable>
        );
      })}
      {isFiltering && (
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('calendar.filter.clear')}
          onPress={() => onChange([])}
        />
      )}
    </ScrollView>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    member: { alignItems: 'center', borderRadius: radii.round },
    selected: { borderWidth: 2, borderColor: colors.accent },
  });
}
