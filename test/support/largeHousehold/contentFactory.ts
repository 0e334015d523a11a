import { randomUUID } from 'node:crypto';

import { millisecondsInHour } from 'date-fns/constants';
import { range, upperFirst } from 'es-toolkit';

import type { OpDraft } from '../../../domain/sync/protocol';
import { addMs } from '../../../domain/time/timestamps';
import { SeededRandom } from '../seededRandom';

const splitWords = (text: string) => text.split(' ');

const VERBS = splitWords('clean book sort repair water return check order fold collect empty renew paint wash');
const OBJECTS = splitWords('hallway dentist bicycle ferns parcel boiler tickets towels library gutters fence piano');
const OCCASIONS = splitWords('meeting practice lesson review party appointment rehearsal lunch workshop match');
const BRANDS = splitWords('organic fresh large smoked frozen local mild red green sliced Italian wild baby dark');
const FOODS = splitWords(
  'apples bread milk chicken peas rice soap juice lentils cheddar salmon yogurt tomatoes flour coffee ' +
    'jalapeños butter pasta onions eggs spinach tofu honey almonds bagels ham pears leeks oats tuna',
);
const VARIANTS = splitWords('classic select value premium mini family light extra original farmhouse');
const UNITS = ['', ' g', ' cups', ' tbsp', ' ml'];
const RULES = ['FREQ=WEEKLY', 'FREQ=WEEKLY;BYDAY=MO,TH', 'FREQ=MONTHLY', 'FREQ=MONTHLY;INTERVAL=3', 'FREQ=YEARLY'];

/** Seeded rows with varied text, for the benchmarks and the storage test. */
export class ContentFactory {
  private readonly random: SeededRandom;

  constructor(
    seed: number | string,
    private readonly memberIds: string[],
    private readonly now: string,
  ) {
    this.random = new SeededRandom(seed);
  }

  /** A third of tasks repeat, and a fifth have notes. */
  buildTask(fields: Record<string, unknown> = {}): OpDraft {
    const { random } = this;
    const payload = {
      id: randomUUID(),
      title: this.buildPhrase(VERBS, ['the'], OBJECTS, ['before', 'after'], OCCASIONS),
      notes: random.pickBoolean(0.2) ? this.buildSentence(20) : '',
      assignee_id: random.pickItem(this.memberIds),
      due_at: this.pickHour(-2, 60),
      remind_offset_min: random.pickItem([null, 0, 30]),
      recurrence_rule: random.pickBoolean(1 / 3) ? random.pickItem(RULES) : null,
      is_maintenance: random.pickBoolean(0.1),
      ...fields,
    };
    return { table: 'tasks', op: 'insert', payload };
  }

  buildItem(): OpDraft {
    const name = this.buildPhrase(VARIANTS, BRANDS, BRANDS, FOODS);
    return {
      table: 'shopping_items',
      op: 'insert',
      payload: { id: randomUUID(), name, quantity: this.buildQuantity() },
    };
  }

  buildEventFields() {
    const startAt = this.pickHour(-28, 330);
    const endAt = addMs(startAt, this.random.pickInteger(1, 3) * millisecondsInHour);
    return { title: this.buildPhrase(OBJECTS, OCCASIONS), start_at: startAt, end_at: endAt };
  }

  buildEvent(): OpDraft {
    const payload = {
      id: randomUUID(),
      ...this.buildEventFields(),
      member_ids: [this.random.pickItem(this.memberIds)],
    };
    return { table: 'events', op: 'insert', payload };
  }

  buildRecipe(): OpDraft {
    const { random } = this;
    const payload = {
      id: randomUUID(),
      title: this.buildPhrase(VARIANTS, FOODS, ['with'], BRANDS, FOODS),
      servings: random.pickInteger(2, 8),
      ingredients: range(random.pickInteger(6, 14)).map(() => ({
        text: `${this.buildQuantity()} ${random.pickItem(BRANDS)} ${random.pickItem(FOODS)}`,
      })),
      steps: range(random.pickInteger(4, 8)).map(() => this.buildSentence(random.pickInteger(12, 30))),
    };
    return { table: 'recipes', op: 'insert', payload };
  }

  private pickHour(minDayOffset: number, maxDayOffset: number): string {
    const currentHour = `${this.now.slice(0, 13)}:00:00.000Z`;
    return addMs(currentHour, this.random.pickInteger(minDayOffset * 24, maxDayOffset * 24) * millisecondsInHour);
  }

  private buildQuantity(): string {
    return this.random.pickInteger(1, 12) + this.random.pickItem(UNITS);
  }

  private buildPhrase(...wordLists: string[][]): string {
    return upperFirst(wordLists.map((words) => this.random.pickItem(words)).join(' '));
  }

  private buildSentence(wordCount: number): string {
    return `${this.buildPhrase(...range(wordCount).map(() => this.random.pickItem([VERBS, OBJECTS, FOODS, BRANDS])))}.`;
  }
}
