import { StyleSheet, Text, View } from 'react-native';

import { radii } from '../constants/theme';
import type { Member } from '../domain/households/types';
import { pickTextColor } from './contrast';

interface AvatarProps {
  member: Pick<Member, 'display_name' | 'color'>;
  size?: number;
}

/** A disc with the member's initial. Decorative: the name must also appear as text or in a label. */
export function Avatar({ member, size = 34 }: AvatarProps) {
  const [initial = ''] = member.display_name;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: member.color }]}>
      <Text
        allowFontScaling={false}
        style={[styles.initial, { fontSize: size / 2, color: pickTextColor(member.color) }]}
      >
        {initial.toUpperCase()}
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
  initial: { fontWeight: '700' },
});
