import { TZDate } from '@date-fns/tz';

export const TIME_ZONE = 'America/New_York';

/** The timestamp of a New York time in 2027, written as "03-01 20:30". */
export function parseNewYorkTime(text: string): string {
  const [month = 1, day = 1, hours = 0, minutes = 0] = text.split(/\D/).map(Number);
  return new Date(new TZDate(2027, month - 1, day, hours, minutes, TIME_ZONE).getTime()).toISOString();
}

export function getTimeFromNow(minutes: number): string {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}
