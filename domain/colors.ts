import { minBy } from 'es-toolkit';

/** The colors that people pick for members, calendars and cards. Each has a contrast of at least 4.5:1 with white. */
export const PALETTE = [
  { name: 'purple', color: '#9333ea' },
  { name: 'pink', color: '#db2777' },
  { name: 'green', color: '#047857' },
  { name: 'orange', color: '#c2410c' },
  { name: 'blue', color: '#2563eb' },
  { name: 'teal', color: '#0e7490' },
  { name: 'red', color: '#dc2626' },
  { name: 'olive', color: '#4d7c0f' },
  { name: 'indigo', color: '#4f46e5' },
  { name: 'ochre', color: '#a16207' },
] as const;

/** The first palette color among those that occur least often in `usedColors`. */
export function pickLeastUsedColor(usedColors: readonly (string | null)[]): string {
  const countUses = ({ color }: { color: string }) => usedColors.filter((usedColor) => usedColor === color).length;
  return minBy<{ color: string }>(PALETTE, countUses).color;
}
