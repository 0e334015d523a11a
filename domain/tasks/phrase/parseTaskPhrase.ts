import { timestampSchema } from '../../input/schemas';
import { normalizeLine } from '../../input/text';
import type { Language } from '../../languages';
import { formatRecurrenceRule } from '../recurrenceRule';
import { startSchedule } from '../schedule';
import { findDatePhrase } from './datePhrase';
import { listNamePhrases, type NamedMember, type NamePhrase } from './namePhrase';
import { isPartialSchedule } from './partialSchedule';
import { listRepeatPhrases, type RepeatPhrase } from './repeatPhrase';
import { resolveDueAt, resolveRule, type SchedulePhrase } from './resolveDueAt';
import { REWRITE_RULES } from './rewriteRules';
import { rewriteText } from './rewriteText';
import { maskSpans, tokenize, type Span } from './tokens';
import { VOCABULARIES } from './vocabulary';

interface PhraseContext {
  language: Language;
  members: NamedMember[];
  now: string;
  /** The phone's, because the editor shows times in it. */
  timeZone: string;
}

export type PhrasePart = 'name' | 'date' | 'repeat';

export interface TaskPhrase {
  /** The text without the words that were understood. */
  title: string;
  parts: PhrasePart[];
  assigneeId?: string;
  dueAt?: string;
  recurrenceRule?: string;
}

type Reading = SchedulePhrase & { name?: NamePhrase };

const PHRASE_PARTS: PhrasePart[] = ['repeat', 'date', 'name'];
/** Longer text cannot leave a valid title, and parsing runs on each keystroke. */
const MAX_PHRASE_LENGTH = 240;

function listSpans({ date, repeat, name }: Reading): Span[] {
  return [date?.spans, repeat, name].flatMap((spans) => spans ?? []);
}

function isAdjacent(text: string, first: Span, second: Span): boolean {
  return first.start < second.start && tokenize(text.slice(first.end, second.start)).length === 0;
}

function readSchedule(text: string, { language, now, timeZone }: PhraseContext): SchedulePhrase {
  const vocabulary = VOCABULARIES[language];
  function readDateBeside(repeat?: RepeatPhrase): SchedulePhrase {
    const date = findDatePhrase(maskSpans(text, listSpans({ repeat })), vocabulary, now, timeZone);
    const isUsable = [{ date }, { date, repeat }].every(
      (phrase) => timestampSchema.safeParse(resolveDueAt(phrase, vocabulary, now, timeZone)).success,
    );
    if (date.hasUnreadDate || (date.spans.length > 0 && !isUsable)) return {};
    return { repeat, date: isUsable ? date : undefined };
  }

  for (const repeat of listRepeatPhrases(text, vocabulary)) {
    const schedule = readDateBeside(repeat);
    const endsTitle = tokenize(maskSpans(text, listSpans(schedule)).slice(repeat.end)).length === 0;
    const precedesDate = schedule.date?.spans.some((span) => isAdjacent(text, repeat, span));
    if (!repeat.isTentative || endsTitle || precedesDate) return schedule;
  }
  return readDateBeside();
}

/** The whole schedule of `typedText`, or none of it. */
function findSchedule(typedText: string, context: PhraseContext): SchedulePhrase {
  const { text, getTypedSpan } = rewriteText(typedText, REWRITE_RULES[context.language]);
  const { date, repeat } = readSchedule(text, context);
  if (isPartialSchedule(text, { date, repeat }, VOCABULARIES[context.language])) return {};
  return {
    date: date && { ...date, spans: date.spans.map(getTypedSpan) },
    repeat: repeat && { ...repeat, ...getTypedSpan(repeat) },
  };
}

function isAssignee(name: NamePhrase, scheduleSpans: Span[], text: string): boolean {
  if (name.position === 'marked') return true;
  if (name.position === 'leading') return scheduleSpans.length > 0;
  return scheduleSpans.some(({ end }) => tokenize(text.slice(end, name.start)).length === 0);
}

/** Tries names first, so that a member called May is not read as a month. */
function readPhrase(text: string, context: PhraseContext): Reading {
  // Phone keyboards type a curly apostrophe, and chrono knows only the straight one.
  const scheduleText = text.replace(/’/g, "'");
  for (const name of listNamePhrases(text, context.members, VOCABULARIES[context.language])) {
    const schedule = findSchedule(maskSpans(scheduleText, [name]), context);
    if (isAssignee(name, listSpans(schedule), text)) return { ...schedule, name };
  }
  return findSchedule(scheduleText, context);
}

function removeSpans(text: string, spans: Span[]): string {
  return normalizeLine(maskSpans(text, spans))
    .replace(/ [,.;:](?= |$)/g, '')
    .replace(/^[\s,:;–—-]+|[\s,:;–—-]+$/g, '');
}

/** Reads a repeat, a due time and an assignee from a typed line. The words of `rejectedParts` stay in the title. */
export function parseTaskPhrase(
  typedText: string,
  context: PhraseContext,
  rejectedParts: PhrasePart[] = [],
): TaskPhrase {
  const text = normalizeLine(typedText);
  const reading = text.length > MAX_PHRASE_LENGTH ? {} : readPhrase(text, context);
  for (const part of rejectedParts) reading[part] = undefined;
  const parts = PHRASE_PARTS.filter((part) => reading[part]);
  const title = parts.length > 0 ? removeSpans(text, listSpans(reading)) : '';
  if (title === '') return { title: text, parts: [] };

  const { language, now, timeZone } = context;
  const rule = resolveRule(reading, VOCABULARIES[language]);
  const recurrenceRule = rule && formatRecurrenceRule(rule);
  const startAt = resolveDueAt(reading, VOCABULARIES[language], now, timeZone);
  const dueAt = startSchedule(startAt ?? null, recurrenceRule ?? null, timeZone).due_at ?? undefined;
  return { title, parts, assigneeId: reading.name?.memberId, dueAt, recurrenceRule };
}
