import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '../constants/theme';

const MIN_COLUMN_WIDTH = 160;

/** How many tiles fit side by side at this window width and text size. */
export function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(1, Math.floor(Math.min(width, MAX_CONTENT_WIDTH) / (MIN_COLUMN_WIDTH * fontScale)));
}
