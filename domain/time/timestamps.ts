// A timestamp is a string in `toISOString` form, so string order is time order.

export const MIN_TIMESTAMP = '1900-01-01T00:00:00.000Z';
/** Exclusive. */
export const MAX_TIMESTAMP = '3000-01-01T00:00:00.000Z';

export function addMs(timestamp: string, durationMs: number): string {
  return new Date(Date.parse(timestamp) + durationMs).toISOString();
}

export function pickLater(first: string, second: string): string {
  return first > second ? first : second;
}

export function pickEarlier(first: string, second: string): string {
  return first < second ? first : second;
}
