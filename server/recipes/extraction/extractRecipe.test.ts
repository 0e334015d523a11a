import { attempt, range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildJsonLdScript, SOUP_JSON_LD as SOUP } from '../../../test/support/recipes';
import { extractRecipe } from './extractRecipe';

const { recipeIngredient: INGREDIENTS, recipeInstructions: STEPS } = SOUP;
const EXPECTED = { title: 'Leek soup', lines: INGREDIENTS, steps: STEPS };

function readPage(html, contentType = 'text/html') {
  const recipe = extractRecipe({ body: Buffer.from(html), contentType, url: 'https://kitchen.example/soups/leek' });
  return { ...recipe, lines: recipe.ingredients.map(({ text }) => text) };
}

const readMarkup = (fields, body = '') => readPage(buildJsonLdScript({ ...SOUP, ...fields }) + body);
const wrapEach = (tag, texts) => texts.map((text) => `<${tag}>${text}</${tag}>`).join('');
const buildList = (texts) => `<ul>${wrapEach('li', texts)}</ul>`;
const buildStep = (text) => ({ '@type': 'HowToStep', text });
const buildSection = (texts) => ({ '@type': 'HowToSection', name: 'Part', itemListElement: texts.map(buildStep) });

function buildBody(ingredientsHtml = buildList(INGREDIENTS)) {
  return `<h1>Leek soup</h1><h2>Ingredients</h2>${ingredientsHtml}<h2>Method</h2>${wrapEach('p', STEPS)}
    <h2>Comments</h2><p>I made this with 3 onions instead, and it was fine.</p>`;
}

describe('JSON-LD', () => {
  test.each([
    ['at the top', SOUP],
    ['in an array', [{ '@type': 'WebSite' }, SOUP]],
    ['in a graph', { '@graph': [{ '@type': 'WebPage', name: 'Home' }, SOUP] }],
    ['as a main entity', { '@type': 'WebPage', mainEntity: SOUP }],
    ['with several types', { ...SOUP, '@type': ['NewsArticle', 'recipe'] }],
    ['after a teaser for another', [{ '@type': 'Recipe', name: 'Pea soup' }, SOUP]],
    ['with raw control characters', JSON.stringify(SOUP).replace('Leek soup', 'Leek\n\t\u0001soup')],
    ['with a trailing comma and semicolon', JSON.stringify(SOUP).replace(/}$/, ',};')],
    ['inside CDATA', `//<![CDATA[\n${JSON.stringify(SOUP)}\n//]]>`],
  ])('finds a recipe %s', (_name, value) => {
    expect(readPage(buildJsonLdScript(value))).toMatchObject(EXPECTED);
  });

  test('skips a broken block, and reads an unquoted script type', () => {
    const html = `${buildJsonLdScript('{]:')}<script type=application/ld+json>${JSON.stringify(SOUP)}</script>`;
    expect(readPage(html)).toMatchObject(EXPECTED);
  });

  test.each([
    ['HowToSteps', STEPS.map(buildStep)],
    ['two HowToSections, of two steps and one', [buildSection(STEPS.slice(0, 2)), buildSection(STEPS.slice(2))]],
    ['a step and a section', [buildStep(STEPS[0]), buildSection(STEPS.slice(1))]],
    ['a lone section', buildSection(STEPS)],
    ['nested lists', [[STEPS[0]], [STEPS.slice(1)]]],
    ['steps with only a name', STEPS.map((name) => ({ '@type': 'HowToStep', name, text: '' }))],
    ['one numbered string', STEPS.map((text, index) => `${index + 1}. ${text}`).join('\r\n')],
    ['one HTML string', buildList(STEPS)],
  ])('reads instructions given as %s', (_name, recipeInstructions) => {
    expect(readMarkup({ recipeInstructions }).steps).toEqual(STEPS);
  });

  test('allows a recipe with no steps', () => {
    expect(readMarkup({ recipeInstructions: null })).toMatchObject({ ...EXPECTED, steps: [] });
  });

  test.each([
    { recipeIngredient: INGREDIENTS.join('\n') },
    { recipeIngredient: INGREDIENTS.join('<br>') },
    { recipeIngredient: [INGREDIENTS, ' ', null] },
    { recipeIngredient: [], ingredients: INGREDIENTS },
  ])('reads ingredients given as %j', (fields) => {
    expect(readMarkup(fields).lines).toEqual(INGREDIENTS);
  });

  test.each([
    [['6', '6 bowls'], 6],
    ['Serves 3-5', 3],
    [4, 4],
    [{ '@type': 'QuantitativeValue', value: 8 }, 8],
    ['1/2 cup', null],
    ['0', null],
    [undefined, null],
  ])('reads the yield %j as %j, beside a field of an odd shape', (recipeYield, expected) => {
    expect(readMarkup({ recipeYield, image: { url: [true, {}] } }).servings).toBe(expected);
  });

  test.each([
    [['../leek.jpg', 'small.jpg']],
    ['//kitchen.example/leek.jpg'],
    [[{ url: '/leek.jpg' }]],
    [{ '@id': '#photo' }],
  ])('resolves the image %j', (image) => {
    const photo = { '@type': 'ImageObject', '@id': '#photo', contentUrl: '/leek.jpg' };
    expect(readMarkup({ image }, buildJsonLdScript(photo)).imageUrl).toBe('https://kitchen.example/leek.jpg');
  });

  test('decodes entities, even twice, and strips tags', () => {
    expect(readMarkup({ name: '<b>Mac</b> &amp;amp; cheese in &lt; 20&nbsp;min' }).title).toBe(
      'Mac & cheese in < 20 min',
    );
  });

  test('the ingredients are read whatever the shape of the other fields', () => {
    const value = fc.jsonValue({ maxDepth: 3 });
    fc.assert(
      fc.property(fc.record({ name: value, image: value, recipeYield: value, recipeInstructions: value }), (fields) => {
        expect(readMarkup(fields).lines).toEqual(INGREDIENTS);
      }),
    );
  });
});

test("microdata is read, without the author's name", () => {
  const html = `<div itemscope itemtype="http://schema.org/Recipe">
    <p itemprop="author" itemscope><span itemprop="name">Olive</span></p><meta itemprop="name" content="Leek soup">
    <span itemprop="recipeIngredient"><b>2</b><i>leeks</i></span><span itemprop="ingredients">1 litre stock</span>
    <div itemprop="recipeInstructions">${wrapEach('p', STEPS)}</div></div>`;
  expect(readPage(html)).toMatchObject(EXPECTED);
});

describe('the visible text', () => {
  test.each([
    ['a list', buildList(INGREDIENTS)],
    ['one paragraph', `<p>Serves 4</p><p>${INGREDIENTS.join('<br>')}</p>`],
    ['a table', '<table><tr><td>2<td>leeks<tr><td>1 litre<td>stock</table>'],
    ['rows of blocks', wrapEach('div', [wrapEach('div', ['2', 'leeks']), wrapEach('div', ['1 litre', 'stock'])])],
  ])('gives a recipe whose ingredients are %s', (_name, html) => {
    expect(readPage(buildBody(html))).toMatchObject(EXPECTED);
  });

  test.each([
    ['Ingrédients (4 personnes)', 'Préparation :'],
    ['ZUTATEN', 'Zubereitung'],
  ])('is found under "%s" and "%s"', (ingredientsLabel, stepsLabel) => {
    expect(readPage(buildBody().replace('Ingredients', ingredientsLabel).replace('Method', stepsLabel))).toMatchObject(
      EXPECTED,
    );
  });

  test.each([
    ['ingredients', { recipeIngredient: [] }],
    ['steps', { recipeInstructions: '' }],
    ['amounts', { recipeIngredient: ['leeks', 'stock'] }],
  ])('supplies the %s that the markup lacks', (_name, fields) => {
    expect(readMarkup(fields, buildBody())).toMatchObject(EXPECTED);
  });

  test('supplies a group that the markup left out', () => {
    const topping = ['2 slices bread', '50 g cheddar'];
    const body = buildBody(`${buildList(INGREDIENTS)}<h3>Topping</h3>${buildList(topping)}`);
    expect(readMarkup({}, body).lines).toEqual([...INGREDIENTS, ...topping]);
  });

  test('does not add the same list in other units', () => {
    const body = buildBody(buildList(INGREDIENTS) + buildList(['1 lb leeks', '4 cups stock']));
    expect(readMarkup({}, body).lines).toEqual(INGREDIENTS);
  });
});

test.each([
  ['nothing', ''],
  ['an article', '<h1>News</h1><p>3 bridges and 2 roads are closed.</p>'],
  ['a list of recipe names', buildJsonLdScript({ itemListElement: [{ '@type': 'Recipe', name: 'Pea soup' }] })],
  ['a shampoo label', buildBody(buildList(['Aqua', 'PEG-40', 'Polysorbate-20', 'Vitamin B5']))],
  ['a product', `<meta property="og:type" content="product">${buildBody()}`],
  ['an index by ingredient', buildBody(buildList(['Chicken (120)', 'Lentils (34)', 'Tofu (8)']))],
  [
    'links to articles',
    buildBody(buildList(['<a href="/a">10 ways with leeks</a>', '<a href="/b">5 stocks to freeze</a>'])),
  ],
  [
    'instructions that are not for food',
    `<h2>What you need</h2>${buildList(['4 screws', '2 planks'])}<h2>Steps</h2><p>Screw the planks to the wall.</p>`,
  ],
])('a page that holds %s gives no recipe', (_name, html) => {
  expect(() => readPage(html)).toThrow(expect.objectContaining({ status: 422, code: 'no_recipe' }));
});

describe('encodings', () => {
  const html = buildJsonLdScript({ ...SOUP, name: 'Crème brûlée' });

  test.each([
    ['undeclared UTF-8', html, 'text/html'],
    ['a charset in the header', Buffer.from(html, 'latin1'), 'text/html; charset="ISO-8859-1"'],
    ['a charset in a meta tag', Buffer.from(`<meta charset=windows-1252>${html}`, 'latin1'), 'text/html'],
    ['UTF-16 with a byte order mark', Buffer.from(`\ufeff${html}`, 'utf16le'), 'text/html'],
    ['an unknown charset', html, 'text/html; charset=klingon'],
  ])('reads %s', (_name, body, contentType) => {
    expect(readPage(body, contentType).title).toBe('Crème brûlée');
  });
});

test('a recipe over the limit is refused rather than cut', () => {
  expect(() => readMarkup({ recipeIngredient: range(201).map(String) })).toThrow('more than 200');
});

test('markup at the end of a very long page is found', () => {
  expect(readPage('<p>Lovely!</p>'.repeat(300_000) + buildJsonLdScript(SOUP))).toMatchObject(EXPECTED);
});

test('a page cut off at any point gives a recipe or a 422', () => {
  const html = `<div class="post">${buildBody()}</div>${buildJsonLdScript(SOUP)}`;
  const errors = range(html.length).flatMap((length) => attempt(() => readPage(html.slice(0, length)))[0] ?? []);
  expect(new Set(errors.map(({ code }) => code))).toEqual(new Set(['no_recipe']));
});

test('nesting over the depth limit is refused', () => {
  expect(() => readPage('<div>'.repeat(500_000))).toThrow('nest more than 1000 deep');
});
