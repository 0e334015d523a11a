import { createContext, useContext } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { radii } from '../constants/theme';
import type { Member } from '../domain/households/types';
import { pickTextColor } from './contrast';

interface AvatarProps {
  member: Pick<Member, 'display_name' | 'color'>;
  size?: number;
}

/** The household's initials by display name. */
export const InitialsContext = createContext(new Map<string, string>());

/** A disc with the member's initials. Decorative: the name must also appear as text or in a label. */
export function Avatar({ member, size = 34 }: AvatarProps) {
  const [firstLetter = ''] = member.display_name;
  const initials = useContext(InitialsContext).get(member.display_name) ?? firstLetter.toUpperCase();
  const fontSize = size * (initials.length > 1 ? 0.42 : 0.5);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: member.color }]}>
      <Text allowFontScaling={false} style={[styles.initials, { fontSize, color: pickTextColor(member.color) }]}>
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: '#ffffff99',
  },
  initials: { fontWeight: '700' },
});
