import { expect, test } from 'vitest';

import { recipeFormSchema, toFormValues } from './form';

const parseForm = (values) => recipeFormSchema.parse({ ...toFormValues({ title: 'Soup' }), ...values });

test('pasted ingredients lose their bullets and blank lines', () => {
  expect(parseForm({ ingredients: '• 2 leeks\r\n\r\n- 1.5 l stock\r▢\t1 egg\n' }).ingredients).toEqual([
    { text: '2 leeks' },
    { text: '1.5 l stock' },
    { text: '1 egg' },
  ]);
});

test('pasted steps lose their numbering but not their amounts', () => {
  expect(parseForm({ steps: '1. Slice.\nStep 2\nSimmer.\n3) Blend.\n1.5 hours later, serve.' }).steps).toEqual([
    'Slice.',
    'Simmer.',
    'Blend.',
    '1.5 hours later, serve.',
  ]);
});

test('a heading with nothing under it stays as a line', () => {
  expect(parseForm({ ingredients: '1 egg\nTo serve:' }).ingredients).toEqual([
    { text: '1 egg' },
    { text: 'To serve:' },
  ]);
});

test('a recipe comes back unchanged from an untouched form', () => {
  const fields = {
    title: 'Soup',
    source_url: 'https://kitchen.example/soup',
    servings: 4,
    ingredients: [{ text: '2 leeks' }, { text: '<b>cream</b>', heading: 'To serve' }],
    steps: ['Slice.', 'Simmer.'],
  };
  expect(recipeFormSchema.parse(toFormValues(fields))).toEqual(fields);
});

test.each([' 4 ', '４', '4 people', '4-6', '4.0'])('servings typed as %j are 4', (servings) => {
  expect(parseForm({ servings }).servings).toBe(4);
});

test.each(['0', '-2', '2.5', '2,5', '1½', '1 1/2', 'lots', '1000', '1,000'])(
  'servings typed as %j are refused',
  (servings) => {
    expect(() => parseForm({ servings })).toThrow('must be a whole number from 1 to 999');
  },
);
