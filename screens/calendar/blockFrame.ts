import type { ViewStyle } from 'react-native';

/** `left` and `width` are fractions of the parent's width. */
export interface Frame {
  top: number;
  height: number;
  left: number;
  width: number;
}

export function getFrameStyle({ top, height, left, width }: Frame): ViewStyle {
  return { position: 'absolute', top, height, left: `${left * 100}%`, width: `${width * 100}%` };
}
