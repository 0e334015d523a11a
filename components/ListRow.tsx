import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../constants/layout';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Emoji } from './Emoji';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  emoji?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDanger?: boolean;
  onPress?(): void;
}

/** A row of a ListGroup. With `onPress` it is a button, and ends in a chevron. */
export function ListRow({ title, subtitle, emoji, leading, trailing, isDanger, onPress }: ListRowProps) {
  const content = (
    <>
      {emoji ? <Emoji symbol={emoji} /> : leading}
      <View style={styles.content}>
        <View style={layout.grow}>
          <AppText variant="rowTitle" color={isDanger ? 'dangerText' : 'text'}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="secondaryText">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      {!isDanger && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: spacing.md, minHeight: 54, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  content: { ...layout.wrappingRow, flex: 1, rowGap: spacing.xs },
});
