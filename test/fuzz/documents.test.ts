import { attempt } from 'es-toolkit';
import { expect, test } from 'vitest';

import { prepareImportedEvents } from '../../domain/calendars/importedEvents';
import { eventUploadSchema } from '../../domain/calendars/schemas';
import { getSyncWindow } from '../../domain/calendars/timeWindow';
import { DomainError } from '../../domain/errors';
import { newRecipeSchema } from '../../domain/recipes/schemas';
import { parseCalendar } from '../../server/calendars/ics/parseCalendar';
import { extractRecipe } from '../../server/recipes/extraction/extractRecipe';
import { buildJsonLdScript, SOUP_JSON_LD } from '../support/recipes';
import { TIME_ZONE } from '../support/time';
import { runFuzzCases } from './support/fuzzRun';
import { mutateJson, mutateText } from './support/mutate';

// The server runs both parsers in a worker thread, whose time limit server/workers/workerFunction.test.ts covers.

const JSON_LD_GRAPH = {
  '@graph': [
    {
      ...SOUP_JSON_LD,
      '@id': '#soup',
      image: { '@id': '#image' },
      recipeYield: ['4', '4 bowls'],
      recipeInstructions: [{ '@type': 'HowToSection', itemListElement: [{ text: '<p>Slice &amp; simmer.</p>' }] }],
    },
    { '@id': '#image', url: '/soup.jpg' },
  ],
};
const PAGES = [
  `<meta charset="utf-8">${buildJsonLdScript(JSON_LD_GRAPH)}`,
  `<div itemscope itemtype="https://schema.org/Recipe"><h1 itemprop="name">Soup</h1><img itemprop="image" src="/a.jpg">
   <meta itemprop="recipeYield" content="4"><li itemprop="recipeIngredient">2 leeks</li>
   <div itemprop="recipeInstructions"><p itemprop="text">Slice the leeks.</p></div></div>`,
  `<title>Soup | Kitchen</title><h1>Soup</h1><p>Serves 4</p><h2>Ingredients</h2><ul class="ingredients"><li>2 leeks</li>
   <li>1 tbsp oil</li><li>500 ml stock</li></ul><h2>Method</h2><ol><li>Slice the leeks.</li><li>Simmer them.</li></ol>`,
];
const HTML_WORDS =
  '<ul> </ul> <li> <table> <tr> <h2> <!-- <script> &#0; &#xd800; &#x110000; itemscope utf-16 x-user-defined iso-2022-kr'.split(
    ' ',
  );

const CALENDAR_LINES = `X-WR-TIMEZONE:Europe/Paris
  BEGIN:VTIMEZONE TZID:Custom BEGIN:STANDARD DTSTART:19701101T020000 TZOFFSETFROM:-0400 TZOFFSETTO:-0500
  RRULE:FREQ=YEARLY;BYMONTH=11;BYDAY=1SU END:STANDARD END:VTIMEZONE
  BEGIN:VEVENT UID:swim SUMMARY:Swim DTSTART;TZID=Custom:20270302T170000 DURATION:P1DT1H
  RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=TU;UNTIL=20270501T000000Z EXDATE:20270316T170000
  RDATE;VALUE=PERIOD:20270320T100000Z/PT2H END:VEVENT
  BEGIN:VEVENT UID:swim SEQUENCE:2 RECURRENCE-ID;RANGE=THISANDFUTURE;TZID=America/New_York:20270330T170000
  DTSTART:20270331T210000Z DTEND;TZID=GMT+0100:20270331T230000 END:VEVENT
  BEGIN:VEVENT SUMMARY:Holiday DTSTART;VALUE=DATE:20270319 DTEND;VALUE=DATE:20270320 CLASS:PRIVATE END:VEVENT`.split(
  /\s+/,
);
const CALENDAR_WORDS = [
  ...CALENDAR_LINES.map((line) => `\n${line}\n`),
  ...'00000101 99991231T235959Z P99999999999W -P1D DAILY MONTHLY ;COUNT=3 ;BYSETPOS=-1 ;RANGE=a,b ;TZID=a,b'.split(' '),
];

/** Returns undefined for a refusal. Any other error would be a 500. */
function parseOrRefuse(parse, text) {
  const [error, result] = attempt(() => parse(Buffer.from(text)));
  if (error && !(error instanceof DomainError))
    throw new Error(`Parsing failed for ${JSON.stringify(text)}`, { cause: error });
  return result ?? undefined;
}

function expectSavableRecipe(html, charset = 'utf-8') {
  const page = { contentType: `text/html; charset=${charset}`, url: 'https://kitchen.example/soup' };
  const recipe = parseOrRefuse((body) => extractRecipe({ ...page, body }), html);
  const { error } = newRecipeSchema.safeParse({ ...recipe, title: recipe?.title || 'Soup' });

  // The preview is a form, in which the user adds a missing title or shortens a long line.
  expect(error?.issues.filter(({ code }) => code !== 'too_big') ?? [], html).toEqual([]);
}

test('a mutated page gives a recipe that can be saved, or a refusal', () =>
  runFuzzCases(600, (random) =>
    expectSavableRecipe(mutateText(random, random.pickItem(PAGES), HTML_WORDS), random.pickItem(HTML_WORDS)),
  ));

test('mutated JSON-LD gives a recipe that can be saved, or a refusal', () =>
  runFuzzCases(600, (random) =>
    expectSavableRecipe(buildJsonLdScript(JSON.stringify(mutateJson(random, JSON_LD_GRAPH, ['#soup', '#image'])))),
  ));

test('a mutated iCalendar file gives events that can be stored, or a refusal', () =>
  runFuzzCases(300, (random) => {
    const window = getSyncWindow('2027-03-01T00:00:00.000Z');
    const text = `BEGIN:VCALENDAR\n${mutateText(random, CALENDAR_LINES.join('\n'), CALENDAR_WORDS)}\nEND:VCALENDAR`;
    const calendar = parseOrRefuse(
      (bytes) => parseCalendar({ bytes, window, timeZone: TIME_ZONE, householdId: '' }),
      text,
    );
    const events = prepareImportedEvents({ ...window, events: calendar?.events ?? [] }, false);

    expect(eventUploadSchema.safeParse({ ...window, events }).error, text).toBeUndefined();
    expect(
      events.filter((event) => event.end_at <= event.start_at),
      text,
    ).toEqual([]);
  }));
