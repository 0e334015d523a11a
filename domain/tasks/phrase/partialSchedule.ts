import { dropWhile, uniq } from 'es-toolkit';

import type { SchedulePhrase } from './resolveDueAt';
import { listWords, maskSpans, type Span } from './tokens';
import type { Vocabulary } from './vocabulary';

const ORDINAL_PATTERN = /^\d+(st|nd|rd|th|er)$/;

/** A word that says on which days a task is due: "wed", "mondays", "mon-fri", "daily". */
function isDayWord(word: string, { days, habitualDays, adverbs, falseDates }: Vocabulary): boolean {
  if (falseDates.includes(word)) return false;
  return (
    [days, habitualDays, adverbs].some((words) => words.has(word)) || word.split('-').every((day) => days.has(day))
  );
}

/** A word that schedules and titles share: "at 5" and "chapter 5", "at night" and "movie night". */
function isAmbiguousWord(word: string, { intervals, units, partsOfDay }: Vocabulary): boolean {
  return /^\d|^[ap]m$/.test(word) || [intervals, units, partsOfDay].some((words) => words.has(word));
}

/** Whether `words`, ordered by distance from a schedule span, carry that schedule on. */
function continuesSchedule(words: string[], vocabulary: Vocabulary): boolean {
  const { connectors, particles, qualifiers } = vocabulary;
  const [word = ''] = dropWhile(words, (candidate) => connectors.includes(candidate) || particles.includes(candidate));
  const isConnected = word !== words[0];
  return qualifiers.includes(word) || isDayWord(word, vocabulary) || (isConnected && isAmbiguousWord(word, vocabulary));
}

function hasUnreadNeighbor(unreadText: string, { start, end }: Span, vocabulary: Vocabulary): boolean {
  const precedingWords = listWords(unreadText.slice(0, start)).reverse();
  const followingWords = listWords(unreadText.slice(end));
  if (followingWords.length > 0 && followingWords.every((word) => isAmbiguousWord(word, vocabulary))) return true;
  return [precedingWords, followingWords].some((words) => continuesSchedule(words, vocabulary));
}

/** Finds "every 8 hours" and, in the text of a repeat, "for 10 days". */
function mentionsPeriod(text: string, hasRepeat: boolean, { every, units }: Vocabulary): boolean {
  return listWords(text).some((word, index, words) => {
    const [previous = '', next = ''] = [words[index - 1], words[index + 1]];
    return /^\d/.test(word) && (every.includes(previous) || (hasRepeat && units.has(next)));
  });
}

function mentionsDay(text: string, vocabulary: Vocabulary): boolean {
  return listWords(text).some((word, index, words) => {
    const isDayOfMonth = /^\d/.test(word) && vocabulary.calendarPrepositions.includes(words[index - 1] ?? '');
    return isDayOfMonth || ORDINAL_PATTERN.test(word) || isDayWord(word, vocabulary);
  });
}

/** Whether `text` says more about the schedule than `date` and `repeat` hold: "sat or sun", "daily until friday". */
export function isPartialSchedule(text: string, { date, repeat }: SchedulePhrase, vocabulary: Vocabulary): boolean {
  const words = listWords(text);
  const partsOfDay = uniq(words.flatMap((word) => vocabulary.partsOfDay.get(word) ?? []));
  if (partsOfDay.length > 1) return true;

  // A day beside a repeat can only be its start.
  const hasQualifier = words.some((word) => vocabulary.qualifiers.includes(word));
  if (repeat && date?.day && (repeat.dayOfMonth || hasQualifier)) return true;

  const spans = [date?.spans, repeat].flatMap((span) => span ?? []);
  const unreadText = maskSpans(text, spans);
  if (mentionsPeriod(unreadText, repeat !== undefined, vocabulary)) return true;

  const hasDay = Boolean(date?.day || repeat?.dayOfMonth || repeat?.rule.weekdays.length);
  if (!hasDay && mentionsDay(maskSpans(text, repeat ? [repeat] : []), vocabulary)) return true;
  return spans.some((span) => hasUnreadNeighbor(unreadText, span, vocabulary));
}
