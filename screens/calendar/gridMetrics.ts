import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '../../constants/theme';

/** Text in a grid cannot grow as far as other text. Day lists and event details scale fully. */
export const MAX_GRID_FONT_SCALE = 1.3;
export const HOUR_GUTTER_WIDTH = 44;
export const TIMELINE_RIGHT_MARGIN = 2;
const MIN_TALL_WINDOW_HEIGHT = 700;

export function useGridFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_GRID_FONT_SCALE);
}

export function useColumnWidth(columnCount: number): number {
  const contentWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  return (contentWidth - HOUR_GUTTER_WIDTH - TIMELINE_RIGHT_MARGIN) / columnCount;
}

/** Whether the window is too short for both a grid of dates and the events under it. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
