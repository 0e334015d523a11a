import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

export type ToastPosition = 'top' | 'bottom' | 'aboveTabBar';

export const ToastPositionContext = createContext<((position: ToastPosition) => void) | null>(null);

/** Moves the toast to `position` whenever the calling route gains focus. */
export function useToastPosition(position: ToastPosition): void {
  const setPosition = useContext(ToastPositionContext);
  useFocusEffect(useCallback(() => setPosition?.(position), [setPosition, position]));
}
