import type { TextStyle } from 'react-native';

export const lightColors = {
  brand: '#7c3aed',
  onBrand: '#ffffff',
  onBrandMuted: '#f3e8ff',
  /** Violet that is readable as text on `page`, `card` and `accentFill`. */
  accent: '#6d28d9',
  accentFill: '#ede9fe',
  page: '#f9fafb',
  card: '#ffffff',
  mutedFill: '#eef0f3',
  fieldFill: '#f3f4f6',
  border: '#e5e7eb',
  outline: '#d1d5db',
  controlOutline: '#868e9c',
  text: '#111827',
  secondaryText: '#5b6472',
  heroBorder: '#ede9fe',
  panelFill: '#f4f0ff',
  progressTrack: '#e0d4f5',
  success: '#047857',
  successText: '#047857',
  successFill: '#f2fbf6',
  successTagFill: '#d9f7e7',
  danger: '#dc2626',
  dangerText: '#b91c1c',
  dangerFill: '#fef2f2',
  warningText: '#92400e',
  warningFill: '#fef3c7',
  toastFill: '#1f2937',
  toastAction: '#ddd6fe',
  /** Scanners need black on white, in both themes. */
  barcode: '#000000',
  barcodeFill: '#ffffff',
  scrim: '#00000080',
  shadow: '#34214d0f',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  accent: '#c4b5fd',
  accentFill: '#3b2f6e',
  page: '#111827',
  card: '#1f2937',
  mutedFill: '#374151',
  fieldFill: '#111827',
  border: '#374151',
  outline: '#4b5563',
  text: '#f9fafb',
  secondaryText: '#b0b7c3',
  heroBorder: '#3b2b5a',
  panelFill: '#251b37',
  progressTrack: '#3e3151',
  successText: '#6ee7b7',
  successFill: '#1a2630',
  successTagFill: '#124036',
  dangerText: '#fca5a5',
  dangerFill: '#3b1d22',
  warningText: '#fbbf24',
  warningFill: '#42320f',
  toastFill: '#4b5563',
  shadow: '#00000000',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 } as const;

export const radii = {
  tag: 6,
  segment: 8,
  field: 10,
  button: 12,
  band: 14,
  card: 16,
  hero: 18,
  sheet: 20,
  round: 999,
} as const;

export const typography = {
  greeting: { fontSize: 24, fontWeight: '800' },
  pageTitle: { fontSize: 22, fontWeight: '700' },
  title: { fontSize: 18, fontWeight: '700' },
  button: { fontSize: 16, fontWeight: '700' },
  rowTitle: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 14, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  tag: { fontSize: 12, fontWeight: '600' },
  eyebrow: { fontSize: 12, fontWeight: '800', letterSpacing: 0.6, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
export const TAB_BAR_HEIGHT = 58;
export const TOAST_MIN_HEIGHT = 48;
/** Large titles, and bars that never scroll away, grow only this far, which leaves room for content. */
export const MAX_BAR_FONT_SCALE = 1.4;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.5;
