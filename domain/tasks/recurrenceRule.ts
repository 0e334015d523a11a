import { z } from 'zod';

import { memoizeBounded } from '../memoizeBounded';

export const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'] as const;
export const WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'] as const;
export const MAX_INTERVAL = 999;

export type Frequency = (typeof FREQUENCIES)[number];
export type Weekday = (typeof WEEKDAYS)[number];

export interface RecurrenceRule {
  frequency: Frequency;
  interval: number;
  /** Monday first. Empty unless the rule is weekly on chosen days. */
  weekdays: Weekday[];
}

const partsSchema = z.strictObject({
  FREQ: z.enum(FREQUENCIES),
  INTERVAL: z.string().regex(/^\d+$/).transform(Number).pipe(z.number().min(1).max(MAX_INTERVAL)).default(1),
  BYDAY: z
    .string()
    .transform((days) => days.split(','))
    .pipe(z.array(z.enum(WEEKDAYS)))
    .default([]),
  WKST: z.literal('MO').optional(),
});

/** Parses the supported RRULE subset, ignoring case and spaces. Returns null for anything else. */
export const parseRecurrenceRule = memoizeBounded((text: string): Readonly<RecurrenceRule> | null => {
  const pairs = text
    .toUpperCase()
    .replace(/\s/g, '')
    .replace(/^RRULE:/, '')
    .split(';')
    .filter(Boolean)
    .map((part) => part.split('='));
  const hasRepeatedName = new Set(pairs.map(([name]) => name)).size < pairs.length;
  if (hasRepeatedName || pairs.some((pair) => pair.length !== 2)) return null;

  const parts = partsSchema.safeParse(Object.fromEntries(pairs)).data;
  if (!parts || (parts.BYDAY.length > 0 && parts.FREQ !== 'WEEKLY')) return null;
  const weekdays = WEEKDAYS.filter((weekday) => parts.BYDAY.includes(weekday));
  return { frequency: parts.FREQ, interval: parts.INTERVAL, weekdays };
});

export function formatRecurrenceRule({ frequency, interval, weekdays }: RecurrenceRule): string {
  const parts = [`FREQ=${frequency}`];
  if (interval !== 1) parts.push(`INTERVAL=${interval}`);
  if (frequency === 'WEEKLY' && weekdays.length > 0) {
    parts.push(`BYDAY=${WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).join(',')}`);
  }
  return parts.join(';');
}

export const recurrenceRuleSchema = z
  .string()
  .trim()
  .toUpperCase()
  .max(120, { abort: true })
  .refine(
    (text) => parseRecurrenceRule(text) !== null,
    `must be FREQ=DAILY, WEEKLY, MONTHLY or YEARLY, with an optional INTERVAL (1-${MAX_INTERVAL}) and, for WEEKLY, BYDAY`,
  );
