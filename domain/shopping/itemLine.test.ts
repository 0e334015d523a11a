import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { parseIngredientLine, parseItemLine, parseItemLines, scaleItemLine } from './itemLine';

describe('parseItemLine', () => {
  test.for([
    ['2 milk', 'milk', '2'],
    ['  2   milk ', 'milk', '2'],
    ['2x milk', 'milk', '2'],
    ['milk x2', 'milk', '2'],
    ['milk × 2', 'milk', '2'],
    ['milk (2)', 'milk', '2'],
    ['milk, 2 l', 'milk', '2 l'],
    ['eggs 12', 'eggs', '12'],
    ['two lemons', 'lemons', '2'],
    ['a dozen eggs', 'eggs', '1 dozen'],
    ['500g flour', 'flour', '500 g'],
    ['flour 500g', 'flour', '500 g'],
    ['1,5 kg potatoes', 'potatoes', '1,5 kg'],
    ['2-3 apples', 'apples', '2-3'],
    ['2 bottles of wine', 'wine', '2 bottles'],
    ['2 large bags crisps', 'crisps', '2 large bags'],
    ['6 large eggs', 'large eggs', '6'],
    ['6 rolls', 'rolls', '6'],
    ['4 rolls, white', 'rolls, white', '4'],
    ['2 rib eye steaks', 'rib eye steaks', '2'],
    ['2 2% milk', '2% milk', '2'],
    ['1 (14 ounce) can tomatoes', 'tomatoes', '1 (14 ounce) can'],
    ['2 cans (14 oz) tomatoes', 'tomatoes', '2 (14 oz) cans'],
    ['2 x 400g tins chopped tomatoes', 'chopped tomatoes', '2 (400 g) tins'],
    ['6 x 330ml cola', 'cola', '6 (330 ml)'],
    ['2 500 g bags rice', 'rice', '2 (500 g) bags'],
    ['150g/5oz butter', 'butter', '150 g'],
    ['1 cup (240 ml) milk', 'milk', '1 cup'],
    ['500 g de farine', 'farine', '500 g'],
    ['3 gousses d’ail', 'ail', '3 gousses'],
    ['2 Zehe(n) Knoblauch', 'Knoblauch', '2 Zehe(n)'],
    ['2 Dosen Mais', 'Mais', '2 Dosen'],
  ])('"%s" is %s, %s', ([text, name, quantity]) => {
    expect(parseItemLine(text)).toEqual({ name, quantity });
  });

  test.for([
    '2% milk',
    '3,5 % Milch',
    '7 Up',
    '7up',
    '5 spice powder',
    '00 flour',
    '9 volt battery',
    '6-pack beer',
    '12 pack cola',
    'cola 12 pack',
    '9 inch pie crust',
    'omega 3',
    'nappies size 4',
    'Mehl 405',
    'milk, the blue one',
    'chopped tomatoes',
    'large eggs',
    'a present for Gran',
    '42',
  ])('"%s" is all name', (text) => {
    expect(parseItemLine(text)).toEqual({ name: text, quantity: null });
  });
});

test('a pasted list loses its bullets, numbering and blank lines', () => {
  expect(parseItemLines('- 2 milk\r\n\r\n• eggs\n  * [ ] 500g flour\n1. bread\n2) jam\n-\n')).toEqual([
    { name: 'milk', quantity: '2' },
    { name: 'eggs', quantity: null },
    { name: 'flour', quantity: '500 g' },
    { name: 'bread', quantity: null },
    { name: 'jam', quantity: null },
  ]);
});

test.for([
  ['butter, yogurt, and a gift for Sam', ['butter', 'yogurt', 'a gift for Sam']],
  ['1,5 kg Kartoffeln,Milch; 6 Eier,', ['Kartoffeln', 'Milch', 'Eier']],
  ['milk, the blue one', ['milk, the blue one']],
  ['chicken thighs, boneless, skinless', ['chicken thighs, boneless, skinless']],
  ['milk, 2', ['milk']],
])('"%s" adds %j', ([text, names]) => {
  expect(parseItemLines(text).map(({ name }) => name)).toEqual(names);
});

describe('parseIngredientLine', () => {
  test.for([
    ['2 ½ cups flour, sifted', 'flour', '2 ½ cups'],
    ['1½ tsp cumin', 'cumin', '1½ tsp'],
    ['3 large eggs, beaten', 'eggs', '3'],
    ['1 cup peeled, cored and finely chopped apples', 'apples', '1 cup'],
    ['2 heaped tbsp cocoa, plus extra for dusting', 'cocoa', '2 tbsp'],
    ['2 to 3 garlic cloves, crushed', 'garlic', '2 to 3 cloves'],
    ['1 cup plus 2 tbsp sugar', 'sugar', '1 cup + 2 tbsp'],
    ['500g/1lb 2oz minced beef', 'minced beef', '500 g'],
    ['400g tin chopped tomatoes', 'chopped tomatoes', '1 (400 g) tin'],
    ['One 15-ounce can black beans, rinsed', 'black beans', '1 (15 ounce) can'],
    ['4 boneless, skinless chicken thighs (about 1 lb)', 'boneless skinless chicken thighs', '4'],
    ['about 200-250 ml stock', 'stock', '200-250 ml'],
    ['100g-150g sugar', 'sugar', '100-150 g'],
    ['2cm piece of ginger', 'ginger', '1 (2 cm) piece'],
    ['Juice of 1 lemon', 'lemon', '1'],
    ['Pinch of salt', 'salt', 'pinch'],
    ['Freshly ground black pepper, to taste', 'black pepper', null],
    ['2 c. à soupe d’huile d’olive', 'huile d’olive', '2 c. à soupe'],
    ['1 oignon finement haché', 'oignon', '1'],
    ['0,5 l Milch', 'Milch', '0,5 l'],
    ['2 EL gehackte Petersilie', 'Petersilie', '2 EL'],
  ])('"%s" is %s, %s', ([text, name, quantity]) => {
    expect(parseIngredientLine(text)).toEqual({ name, quantity });
  });

  test.for(['(see the note below)', '2 cups', '1 '.repeat(50_000).trim()])(
    'unparsable line %# comes back whole',
    (text) => {
      expect(parseIngredientLine(text)).toEqual({ name: text, quantity: null });
    },
  );

  test('any line that is not blank gives a name', () => {
    const token = fc.constantFrom(
      ...'1 ½ 1/2 1,5 - ( ) , x g cup can of plus chopped large for flour %'.split(' '),
      ' ',
    );
    const property = fc.property(fc.array(token, { minLength: 1 }), fc.constantFrom('', ' '), (tokens, separator) => {
      const text = tokens.join(separator);
      fc.pre(text.trim() !== '');

      expect(parseIngredientLine(text).name).not.toBe('');
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

test.for([
  ['2 ½ cups flour, sifted', 2, '5 cups flour, sifted'],
  ['2 cups milk', 1 / 3, '⅔ cup milk'],
  ['2-3 apples', 2, '4-6 apples'],
  ['1,5 kg potatoes', 0.5, '0.75 kg potatoes'],
  ['150g/5oz butter', 2, '300 g/10 oz butter'],
  ['1 cup (240 ml) milk', 2, '2 cups (480 ml) milk'],
  ['1 heaped tablespoon cocoa', 2, '2 heaped tablespoons cocoa'],
  ['1 (14 ounce) can tomatoes', 2, '2 (14 ounce) cans tomatoes'],
  ['1 cup 2% milk', 2, '2 cups 2% milk'],
  ['Juice of 1 lemon', 0.5, 'Juice of ½ lemon'],
  ['Sugar, 100 g', 3, 'Sugar, 300 g'],
  ['Salt, to taste', 2, 'Salt, to taste'],
  ['500g flour', 1, '500g flour'],
])('"%s" scaled by %d is "%s"', ([text, factor, expected]) => {
  expect(scaleItemLine(text, factor)).toBe(expected);
});
