import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from '../constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a thumb-sized target that shows when it is pressed. */
export function Touchable({
  style,
  pressedStyle = styles.pressed,
  role = 'button',
  onPress,
  ...pressableProps
}: TouchableProps) {
  const navigation = useContext(NavigationContext);

  function handlePress(event: GestureResponderEvent) {
    // The second tap of a double tap can arrive after the first has navigated away.
    if (!navigation || navigation.isFocused()) onPress?.(event);
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
