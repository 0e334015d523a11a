import { useRef, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { SwipeDirection, type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { radii, spacing, type ColorName } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface SwipeAction {
  label: string;
  icon: IconName;
  color: ColorName;
  onTrigger(): void;
}

interface SwipeRowProps {
  /** Revealed by swiping right. */
  leadingAction: SwipeAction;
  trailingAction: SwipeAction;
  /** Reports when a drag starts and when the row is at rest again, so that the drag's release is not taken for a tap. */
  onSwipingChange(isSwiping: boolean): void;
}

const ACTION_WIDTH = 96;

function ActionPanel({ label, icon, color }: SwipeAction) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: colors[color] }]}>
      <Icon name={icon} color="onBrand" />
      <AppText variant="tag" color="onBrand" allowFontScaling={false}>
        {label}
      </AppText>
    </View>
  );
}

/** A shortcut only: the row must also offer each action as a visible button. */
export function SwipeRow({
  leadingAction,
  trailingAction,
  onSwipingChange,
  children,
}: PropsWithChildren<SwipeRowProps>) {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleOpen(direction: SwipeDirection) {
    swipeableRef.current?.close();
    (direction === SwipeDirection.RIGHT ? leadingAction : trailingAction).onTrigger();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      leftThreshold={ACTION_WIDTH}
      rightThreshold={ACTION_WIDTH}
      renderLeftActions={() => <ActionPanel {...leadingAction} />}
      renderRightActions={() => <ActionPanel {...trailingAction} />}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableWillOpen={handleOpen}
      onSwipeableClose={() => onSwipingChange(false)}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
  },
});
