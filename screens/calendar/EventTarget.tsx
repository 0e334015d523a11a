import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { PRESSED_OPACITY, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import type { DisplayEntry } from '../../lib/calendars/displayEntries';
import { describeEntry } from '../../lib/calendars/formatEvents';
import { getFrameStyle, type Frame } from './blockFrame';

interface EventTargetProps {
  entries: DisplayEntry[];
  now: string;
  frame: Frame;
}

/** The control over one or more EventBlocks. Over several, it opens a list of them. */
export function EventTarget({ entries, now, frame }: EventTargetProps) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  function openEntries() {
    const entryKeys = entries.map(({ key }) => key);
    const [entryKey] = entryKeys;
    if (entryKey && entryKeys.length === 1) navigation.navigate('EventDetail', { entryKey });
    else navigation.navigate('EventChoice', { entryKeys });
  }

  return (
    <Touchable
      aria-label={entries.map((entry) => describeEntry(entry, now)).join('; ')}
      onPress={openEntries}
      style={getFrameStyle(frame)}
      pressedStyle={styles.pressed}
    />
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({ pressed: { backgroundColor: colors.card, opacity: 1 - PRESSED_OPACITY } });
}
