import { describe, expect, test } from 'vitest';

import { createPhoneSchema } from '../../domain/accounts/phoneNumber';
import { emailSchema, signInCodeSchema } from '../../domain/accounts/schemas';
import { feedFieldsSchema } from '../../domain/calendars/feedLink';
import { formatCardNumber } from '../../domain/cards/cardNumber';
import { encodeBarcode } from '../../domain/cards/encodeBarcode';
import { cardDraftSchema } from '../../domain/cards/schemas';
import { CARD_FORMATS } from '../../domain/cards/types';
import { inviteCodeSchema } from '../../domain/households/schemas';
import { timestampSchema } from '../../domain/input/schemas';
import { normalizeLine } from '../../domain/input/text';
import { LANGUAGES } from '../../domain/languages';
import { recipeFormSchema } from '../../domain/recipes/form';
import { toShoppingItem } from '../../domain/recipes/ingredients';
import { findRecipeUrlInLink, webLinkSchema } from '../../domain/recipes/links';
import { newRecipeSchema } from '../../domain/recipes/schemas';
import { DEFAULT_AISLES } from '../../domain/shopping/aisleOrder';
import { guessAisle } from '../../domain/shopping/aisles';
import { parseItemLines, scaleItemLine } from '../../domain/shopping/itemLine';
import { mergeQuantities } from '../../domain/shopping/quantity';
import { newItemSchema } from '../../domain/shopping/schemas';
import { parseTaskPhrase } from '../../domain/tasks/phrase/parseTaskPhrase';
import { formatRecurrenceRule, parseRecurrenceRule, recurrenceRuleSchema } from '../../domain/tasks/recurrenceRule';
import { TIME_ZONE } from '../support/time';
import { measureCpuMs, runFuzzCases } from './support/fuzzRun';
import { buildUnorderedMarks } from './support/hostileValues';
import { mutateText } from './support/mutate';

// At this length a linear parser takes milliseconds, and a quadratic one takes many seconds.
const LONG_TEXT_LENGTH = 200_000;
const MAX_CPU_MS = 3000;

const QUANTITIES = [
  '2',
  '1 ½ cups',
  '2/3 cup',
  '1,5 kg',
  '1,000 g',
  '2-3',
  '1 (14 ounce) can',
  '1 gallon + 200 ml',
  'x2',
];
const ITEM_LINES = [
  ...['1 1/2 tsp cumin', '150g/5oz butter, softened', '2 (14 oz) cans tomatoes', 'Juice of 1 lemon', '- eggs x12'],
  ...['1 cup plus 2 tbsp flour (about 140 g)', 'a pinch of salt, to taste', 'half a dozen large eggs', '2% milk'],
  ...["2 c. à soupe d'huile d'olive", 'une boîte de tomates pelées', '1,5 kg de pommes de terre'],
  ...['ca. 250 g Mehl, gesiebt', '2 bis 3 EL Olivenöl', 'eine halbe Packung Tiefkühlerbsen'],
];
const LINKS = [
  'See https://kitchen.example/soup?a=1#b.',
  '(www.kitchen.example/a_(b))',
  'webcal://school.example:8443/a.ics',
  'mudroom://import?url=https%3A%2F%2Fa.example',
];
const TASK_PHRASES = [
  ...[
    'Sam: bins every other Tuesday at 8pm',
    'pay rent every month on the 31st',
    'call vet in 3 days @May',
    'dentist 5 March 2999 17:30',
  ],
  ...['sortir les poubelles tous les 2 lundis à 20h', 'dentiste le 3 mars 2028 pour Sam', 'arroser dans 3 semaines'],
  ...[
    'Müll jeden zweiten Montag um 20 Uhr',
    'Sam soll übermorgen abends gießen',
    'Zahnarzt am 31.12.2999 alle 999 Jahre',
  ],
];
const MEMBERS = [
  { id: 'sam', display_name: 'Sam Lee' },
  { id: 'may', display_name: 'May' },
  { id: 'symbols', display_name: '(.*' },
];

function expectNoNewArithmeticErrors(input, output) {
  const pattern = /NaN|Infinity|undefined/;
  if (!pattern.test(normalizeLine(input))) expect(output ?? '').not.toMatch(pattern);
}

function expectStableOutput(schema, input) {
  const { success, data } = schema.safeParse(input);
  if (success) expect(schema.parse(data)).toEqual(data);
}

/** By property: the valid inputs to mutate, the check of one input, and the longest input that can reach the parser. */
const PROPERTIES = {
  'merged quantities are numbers or words': [
    QUANTITIES,
    (text) => expectNoNewArithmeticErrors(text, mergeQuantities([text, '2 cups', text, null])),
    500,
  ],
  'a scaled line holds numbers or words': [
    ITEM_LINES,
    (text) => [1 / 999, 1 / 3, 999].forEach((factor) => expectNoNewArithmeticErrors(text, scaleItemLine(text, factor))),
  ],
  'an item line gives a name': [
    ITEM_LINES,
    (text) => expect(parseItemLines(text).filter(({ name }) => name.trim() === '')).toEqual([]),
    20_000,
  ],
  'an ingredient line gives an item that the list accepts': [
    ITEM_LINES,
    (text) => {
      const item = toShoppingItem({ text: normalizeLine(text) || 'salt', aisle: 'Other' }, 2);
      expect(newItemSchema.safeParse(item).error).toBeUndefined();
    },
  ],
  'a name has an aisle in every language': [
    ITEM_LINES,
    (text) => LANGUAGES.forEach((language) => expect(DEFAULT_AISLES).toContain(guessAisle(text, language))),
  ],
  'the recipe form gives only recipes that the server accepts': [
    [...ITEM_LINES, 'For the sauce:\n• 2 leeks', 'Step 1. Slice.\n2) Simmer.'],
    (text) => {
      const { data } = recipeFormSchema.safeParse({
        title: 'Soup',
        source_url: '',
        servings: `4 ${text}`,
        ingredients: text,
        steps: text,
      });
      if (data) expect(newRecipeSchema.safeParse(data).error).toBeUndefined();
    },
  ],
  'a recurrence rule survives formatting': [
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH;WKST=MO', 'RRULE:FREQ=MONTHLY', 'freq=yearly; interval=999'],
    (text) => {
      const rule = parseRecurrenceRule(text);
      expect(rule && parseRecurrenceRule(formatRecurrenceRule(rule))).toEqual(rule);
    },
  ],
  'a task phrase gives a date and a rule that the server accepts': [
    TASK_PHRASES,
    (text) => {
      for (const language of LANGUAGES) {
        const phrase = parseTaskPhrase(text, {
          language,
          members: MEMBERS,
          now: '2027-03-13T12:00:00.000Z',
          timeZone: TIME_ZONE,
        });
        expect(timestampSchema.optional().safeParse(phrase.dueAt).error).toBeUndefined();
        expect(recurrenceRuleSchema.optional().safeParse(phrase.recurrenceRule).error).toBeUndefined();
      }
    },
  ],
  'a recipe link is an http(s) URL or is refused': [
    LINKS,
    (text) =>
      expect(webLinkSchema.catch('https://').parse(findRecipeUrlInLink(text) ?? text)).toMatch(/^https?:\/\/[!-~]*$/),
  ],
  'a feed link is an http(s) URL or is refused': [
    LINKS,
    (text) => expect(feedFieldsSchema.shape.url.catch('https://').parse(text)).toMatch(/^https?:\/\/[!-~]*$/),
  ],
  'an accepted card number can be drawn': [
    ['2001234567893', '0 012345 678905', 'k0770001234', ']C101\x1d21', 'https://shop.example/card?id=é'],
    (number) => {
      for (const format of [null, ...CARD_FORMATS]) {
        const card = cardDraftSchema.safeParse({
          store_name: 'Grocer',
          number,
          format,
          exactNumber: format && number,
        }).data;
        if (card) expect(encodeBarcode(card)?.rows[0] ?? formatCardNumber(card)).not.toBe('');
      }
    },
  ],
  'an address or a code that the phone accepts is the same on the server': [
    [' Olive@Example.com', '+1 (201) 555-0123', '123 456', 'abcd-2345', 'https://mudroom.example/join/ABCD2345/'],
    (text) =>
      [emailSchema, createPhoneSchema('US'), signInCodeSchema, inviteCodeSchema].forEach((schema) =>
        expectStableOutput(schema, text),
      ),
  ],
};

/** Repeats one short span of `text` up to `length`, which is what makes a pattern backtrack. */
function stretchText(random, text, length) {
  const start = random.pickInteger(0, text.length);
  const span = text.slice(start, start + random.pickInteger(1, 8)) || ' ';
  return text.slice(0, start) + ''.padEnd(length - text.length, span) + text.slice(start);
}

describe.for(Object.entries(PROPERTIES))('%s', ([, [examples, checkText, maxLength = LONG_TEXT_LENGTH]]) => {
  const dictionary = examples.flatMap((example) => example.split(/[ ;]/));
  const generateText = (random) => mutateText(random, random.pickItem(examples), dictionary);

  function checkInTime(text) {
    const label = JSON.stringify(text.slice(0, 300));
    expect(
      measureCpuMs(() => expect(() => checkText(text), label).not.toThrow()),
      label,
    ).toBeLessThan(MAX_CPU_MS);
  }

  test('for mutated input', () => runFuzzCases(300, (random) => checkInTime(generateText(random))));

  // The shorter lengths are just within those that the parsers read at all.
  test('for long, repetitive input', () =>
    runFuzzCases(25, (random) => {
      const length = Math.min(maxLength, random.pickItem([80, 240, 500, 10_000, maxLength]));
      checkInTime(stretchText(random, generateText(random), length));
    }));

  test('for a long run of combining marks', () => checkInTime(buildUnorderedMarks(maxLength)));
});
