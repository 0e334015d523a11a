import { getContrast } from 'color2k';

const MIN_TEXT_CONTRAST = 4.5;

/** White where it is readable on a user-chosen `backgroundColor`, else black. */
export function pickTextColor(backgroundColor: string): string {
  return getContrast('#ffffff', backgroundColor) >= MIN_TEXT_CONTRAST ? '#ffffff' : '#000000';
}
