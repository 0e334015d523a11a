import { MAX_INTERVAL, type RecurrenceRule, type Weekday } from '../recurrenceRule';
import { matchesWordsAt, tokenize, type Span, type Token } from './tokens';
import type { DayGroup, PartOfDay, Vocabulary } from './vocabulary';

export interface RepeatPhrase extends Span {
  rule: RecurrenceRule;
  partOfDay?: PartOfDay;
  dayOfMonth?: number;
  /** It has no `every` word, so it may be part of the title: "weekly shop". */
  isTentative: boolean;
}

const DAY_OF_MONTH_PATTERN = /^([1-9]|[12]\d|3[01])(?:st|nd|rd|th|er)?$/;
/** "Mon wed fri" repeats, but "sat and sun" may be one weekend. */
const MIN_REPEATING_DAY_COUNT = 3;

function expandDayGroup(group: DayGroup): Weekday[] {
  if (group === 'workdays') return ['MO', 'TU', 'WE', 'TH', 'FR'];
  return group === 'weekend' ? ['SA', 'SU'] : [group];
}

/** Reads one repeat, consuming tokens from `index` on. */
class RepeatReader {
  constructor(
    private readonly tokens: Token[],
    private index: number,
    private readonly vocabulary: Vocabulary,
  ) {}

  readPhrase(): RepeatPhrase | undefined {
    const firstToken = this.tokens[this.index];
    const hasEveryWord = this.readEveryWords();
    const { adverbs, habitualDays, units, partsOfDay } = this.vocabulary;
    const interval = hasEveryWord ? this.readInterval() : 1;
    const unit = this.readWord((word) => (hasEveryWord ? units : adverbs).get(word));
    const isHabitual = habitualDays.has(this.tokens[this.index + this.countConnectors()]?.word ?? '');
    const dayGroups = (unit ?? 'WEEKLY') === 'WEEKLY' ? this.readDayGroups() : [];
    if (!hasEveryWord && !unit && !isHabitual && dayGroups.length < MIN_REPEATING_DAY_COUNT) return undefined;

    const weekdays = dayGroups.flatMap(expandDayGroup);
    const dayOfMonth = unit === 'MONTHLY' ? this.readDayOfMonth() : undefined;
    const partOfDay = this.readWord((word) => partsOfDay.get(word));
    const frequency = unit ?? (weekdays.length > 0 ? 'WEEKLY' : partOfDay && 'DAILY');
    const lastToken = this.tokens[this.index - 1];
    if (!frequency || !firstToken || !lastToken) return undefined;
    const span = { start: firstToken.start, end: lastToken.end };
    return { ...span, rule: { frequency, interval, weekdays }, partOfDay, dayOfMonth, isTentative: !hasEveryWord };
  }

  /** Consumes `skipCount` tokens and the next one, but only if `parse` accepts that one. */
  private readWord<Value>(parse: (word: string) => Value | undefined, skipCount = 0): Value | undefined {
    const value = parse(this.tokens[this.index + skipCount]?.word ?? '');
    if (value !== undefined) this.index += skipCount + 1;
    return value;
  }

  private countConnectors(): number {
    let count = 0;
    while (this.vocabulary.connectors.includes(this.tokens[this.index + count]?.word ?? '')) count += 1;
    return count;
  }

  private readEveryWords(): boolean {
    const words = this.vocabulary.every
      .map((phrase) => phrase.split(' '))
      .find((phraseWords) => matchesWordsAt(this.tokens, this.index, phraseWords));
    this.index += words?.length ?? 0;
    return words !== undefined;
  }

  private readInterval(): number {
    const parseInterval = (word: string) => {
      const interval = Number(this.vocabulary.intervals.get(word) ?? word);
      return Number.isInteger(interval) && interval >= 1 && interval <= MAX_INTERVAL ? interval : undefined;
    };
    return this.readWord(parseInterval) ?? 1;
  }

  private readDayGroups(): DayGroup[] {
    const { days, habitualDays } = this.vocabulary;
    const group = this.readWord((word) => habitualDays.get(word) ?? days.get(word), this.countConnectors());
    return group ? [group, ...this.readDayGroups()] : [];
  }

  private readDayOfMonth(): number | undefined {
    const connectorCount = this.countConnectors();
    if (connectorCount === 0) return undefined;
    const digits = this.readWord((word) => DAY_OF_MONTH_PATTERN.exec(word)?.[1], connectorCount);
    return digits === undefined ? undefined : Number(digits);
  }
}

/** Every reading of a repeat in `text`, from left to right. They may overlap. */
export function listRepeatPhrases(text: string, vocabulary: Vocabulary): RepeatPhrase[] {
  const tokens = tokenize(text);
  return tokens.flatMap((_token, index) => new RepeatReader(tokens, index, vocabulary).readPhrase() ?? []);
}
