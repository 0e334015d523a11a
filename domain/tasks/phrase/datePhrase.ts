import type { ParsedComponents, ParsedResult } from 'chrono-node';
import { millisecondsInMinute } from 'date-fns/constants';
import { compact, takeRightWhile, uniq } from 'es-toolkit';

import { getOffsetMs } from '../../time/zoneOffset';
import { listWords, tokenize, type Span } from './tokens';
import type { PartOfDay, Vocabulary } from './vocabulary';

export interface DatePhrase {
  spans: Span[];
  day?: ParsedComponents;
  time?: ParsedComponents;
  is24HourTime: boolean;
  partOfDay?: PartOfDay;
  /** Whether the text also has a second day, a second time or a range of times. */
  hasUnreadDate: boolean;
}

function isRelative({ start }: ParsedResult): boolean {
  return start.tags().has('result/relativeDate');
}

function hasDay(result: ParsedResult): boolean {
  return result.start.isCertain('day') || result.start.isCertain('weekday') || isRelative(result);
}

function findPartOfDay({ text }: ParsedResult, { partsOfDay }: Vocabulary): PartOfDay | undefined {
  return listWords(text)
    .flatMap((word) => partsOfDay.get(word) ?? [])
    .at(-1);
}

/** chrono also finds dates in "sun cream", "1/2 inch", "2m cable", "pages 2-3" and "today's post". */
function isIntendedDate(result: ParsedResult, text: string, vocabulary: Vocabulary): boolean {
  const [before, after] = [text.slice(0, result.index), text.slice(result.index + result.text.length)];
  const isWholeWords = /(^|[\s,])$/.test(before) || /^[\s,]/.test(result.text);
  if (result.end || !isWholeWords || !/^($|[\s,.:;!])/.test(after)) return false;

  const words = listWords(result.text);
  const precedingWords = listWords(before).slice(-2);
  const isInUnsupportedRepeat = precedingWords.some((word) => vocabulary.every.includes(word));
  const phrases = [words, [...precedingWords.slice(-1), ...words]].map((phraseWords) => phraseWords.join(' '));
  if (isInUnsupportedRepeat || phrases.some((phrase) => vocabulary.falseDates.includes(phrase))) return false;

  if (isRelative(result)) return words.some((word) => vocabulary.relativeMarkers.includes(word));
  if (result.start.tags().has('casualReference/now')) return false;
  if (result.start.isCertain('hour')) return true;
  if (!hasDay(result)) return words.length > 1 && findPartOfDay(result, vocabulary) !== undefined;
  const isBareWord = !result.text.trim().includes(' ') && !result.start.isCertain('year');
  return !isBareWord || /^\s*($|[,.:;!-])/.test(after);
}

function getSpan({ index, text: matchedText, start }: ParsedResult, text: string, vocabulary: Vocabulary): Span {
  const isCalendarDate = !start.isCertain('year') && (start.isCertain('month') || start.isCertain('weekday'));
  const prepositions = [...vocabulary.prepositions, ...(isCalendarDate ? vocabulary.calendarPrepositions : [])];
  const [preposition] = takeRightWhile(tokenize(text.slice(0, index)), ({ word }) => prepositions.includes(word));
  return { start: preposition?.start ?? index, end: index + matchedText.length };
}

/** The first day and the first time of day that `text` names. They need not be adjacent. */
export function findDatePhrase(text: string, vocabulary: Vocabulary, now: string, timeZone: string): DatePhrase {
  const instant = new Date(now);
  const offsetMinutes = getOffsetMs(instant.getTime(), timeZone) / millisecondsInMinute;
  const allResults = vocabulary.dateParser.parse(text, { instant, timezone: offsetMinutes }, { forwardDate: true });
  const results = allResults.filter((result) => isIntendedDate(result, text, vocabulary));
  const dayResult = results.find(hasDay);
  const timeResult = results.find(({ start }) => start.isCertain('hour'));
  const partOfDayResult = results.find((result) => findPartOfDay(result, vocabulary));
  const readResults = uniq(compact([dayResult, timeResult, partOfDayResult]));
  return {
    spans: readResults.map((result) => getSpan(result, text, vocabulary)),
    day: dayResult?.start,
    time: timeResult?.start,
    is24HourTime: vocabulary.time24HourPattern.test(timeResult?.text ?? ''),
    partOfDay: partOfDayResult && findPartOfDay(partOfDayResult, vocabulary),
    hasUnreadDate: results.length > readResults.length || allResults.some(({ end }) => end?.isCertain('hour')),
  };
}
