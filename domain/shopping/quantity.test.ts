import fc from 'fast-check';
import { sum } from 'es-toolkit';
import { expect, test } from 'vitest';

import { mergeQuantities, parseAmount } from './quantity';

test.for([
  ['3', '5', '8'],
  ['500 g', '1 kg', '1.5 kg'],
  ['2/3 cup', '1/3 cup', '1 cup'],
  ['1 gallon', '200 ml', '1 gallon + 200 ml'],
  ['1 gallon + 200 ml', '100 ml', '1 gallon + 300 ml'],
  ['2-3', '1', '3-4'],
  [null, null, null],
  [null, '2 cups', '2 cups + some'],
  ['2 cups + some', null, '2 cups + some'],
  ['to taste', 'to taste', 'to taste'],
  ['to taste', '1 tsp', 'to taste + 1 tsp'],
  ['600g', '600 grams', '1.2 kg'],
  ['1 kg', '125 g', '1125 g'],
  ['1,5 kg', '1,000 g', '2.5 kg'],
  ['1 lb', '8 oz', '1.5 lb'],
  ['1 tbsp', '1 tsp', '4 tsp'],
  ['8 oz', '8 fl oz', '8 oz + 8 fl oz'],
  ['1 cup', '½ cup', '1 ½ cups'],
  ['0.1', '0.2', '0.3'],
  ['x2', '3x', '5'],
  ['1 (14 oz) can', '2 (14 ounce) cans', '3 (14 oz) cans'],
  ['1 (14 oz) can', '1 (28 oz) can', '1 (14 oz) can + 1 (28 oz) can'],
  ['a bag', 'a bag', '2 bags'],
  ['bunch', 'two bunches', '3 bunches'],
  ['2 trays', '1 tray', '3 trays'],
  ['25 cl', '1 l', '1.25 l'],
  ['1 boîte', '2 boites', '3 boîtes'],
  ['2 EL', '1 Esslöffel', '3 EL'],
  ['1 Pfund', '1 lb', '1 Pfund + 1 lb'],
  ['1 constructor', '1 __proto__', '1 constructor + 1 __proto__'],
])('%s and %s merge to %s', ([first, second, expected]) => {
  expect(mergeQuantities([first, second])).toBe(expected);
});

test.for([
  ['1 ½ tsp', 1.5, 'teaspoon'],
  ['1½ tsp', 1.5, 'teaspoon'],
  ['1 1/2 tsp', 1.5, 'teaspoon'],
  ['1-1/2 cups', 1.5, 'cup'],
  ['1,5 kg', 1.5, 'kilogram'],
  ['1,250 kg', 1.25, 'kilogram'],
  ['1,000 g', 1000, 'gram'],
  ['1.000 g', 1000, 'gram'],
  ['1 000 ml', 1000, 'milliliter'],
  ['2 T', 2, 'tablespoon'],
  ['2 t', 2, 'teaspoon'],
  ['2 c. à soupe', 2, 'tablespoon'],
])('"%s" is %d of unit %s', ([text, value, unitId]) => {
  expect(parseAmount(text)).toMatchObject({ min: value, max: value, unit: { id: unitId } });
});

test('merging weights one at a time loses no gram', () => {
  const property = fc.property(fc.array(fc.integer({ min: 1, max: 5000 }), { minLength: 1 }), (weights) => {
    const total = weights.map((grams) => `${grams} g`).reduce((merged, next) => mergeQuantities([merged, next]));
    const { min, unit } = parseAmount(total);

    expect(unit.id === 'kilogram' ? min * 1000 : min).toBeCloseTo(sum(weights), 6);
  });
  fc.assert(property, { seed: 1 });
});
