import { CardStyleInterpolators, type StackNavigationOptions } from '@react-navigation/stack';
import { Easing, Platform } from 'react-native';

import { NORMAL_MOTION_MS, SHORT_MOTION_MS } from '../constants/timing';

const SHEET_SLIDE_DISTANCE = 120;
const SCRIM_OPACITY = 0.5;

export const PAGE_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

/** Pages and sheets appear at once. On iOS a page still follows a swipe back, which `none` alone would turn off. */
export const REDUCED_MOTION_OPTIONS: StackNavigationOptions = {
  animation: 'none',
  gestureEnabled: Platform.OS === 'ios',
  cardStyleInterpolator: CardStyleInterpolators.forHorizontalIOS,
};

export const SHEET_OPTIONS: StackNavigationOptions = {
  presentation: 'transparentModal',
  cardOverlayEnabled: true,
  // A drag to dismiss would compete with scrolling the form.
  gestureEnabled: false,
  transitionSpec: {
    open: { animation: 'timing', config: { duration: NORMAL_MOTION_MS, easing: Easing.out(Easing.cubic) } },
    close: { animation: 'timing', config: { duration: SHORT_MOTION_MS } },
  },
  cardStyleInterpolator: ({ current: { progress } }) => ({
    cardStyle: {
      opacity: progress,
      transform: [{ translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [SHEET_SLIDE_DISTANCE, 0] }) }],
    },
    overlayStyle: { opacity: progress.interpolate({ inputRange: [0, 1], outputRange: [0, SCRIM_OPACITY] }) },
  }),
};
