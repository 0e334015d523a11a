import { expect, test } from 'vitest';

import { guessAisle } from './aisles';
import { GERMAN_VOCABULARY } from './keywords/de';
import { ENGLISH_VOCABULARY } from './keywords/en';
import { FRENCH_VOCABULARY } from './keywords/fr';
import { listWords } from './names';

test.for([
  ['en', 'Eggplant', 'Produce'],
  ['en', 'aubergines', 'Produce'],
  ['en', 'peanut butter', 'Pantry'],
  ['en', 'frozen peas', 'Frozen'],
  ['en', 'tinned peaches', 'Pantry'],
  ['en', 'chocolate milk', 'Dairy'],
  ['en', 'milk chocolate', 'Pantry'],
  ['en', 'yogurt with honey', 'Dairy'],
  ['en', 'milk, not the chocolate one', 'Dairy'],
  ['en', 'ginger, ground', 'Pantry'],
  ['en', 'oregano', 'Pantry'],
  ['en', 'fresh oregano', 'Produce'],
  ['en', 'black pepper', 'Pantry'],
  ['en', 'organic peppers', 'Produce'],
  ['en', 'hand cream', 'Household'],
  ['en', 'Käse', 'Dairy'],
  ['en', 'constructor', 'Other'],
  ['fr', 'lait au chocolat', 'Dairy'],
  ['fr', 'chocolat au lait', 'Pantry'],
  ['fr', 'pâté de campagne', 'Meat'],
  ['fr', 'pates completes', 'Pantry'],
  ['fr', 'épinards surgelés', 'Frozen'],
  ['fr', 'oeufs', 'Dairy'],
  ['de', 'Vollkornbrot', 'Bakery'],
  ['de', 'Bio-Kokosmilch', 'Pantry'],
  ['de', 'Haferkekse', 'Pantry'],
  ['de', 'Olivenöl', 'Pantry'],
  ['de', 'Tiefkühlerbsen', 'Frozen'],
  ['de', 'geschälte Tomaten', 'Pantry'],
  ['de', 'Äpfel', 'Produce'],
  ['de', 'Lachsseite', 'Meat'],
])('in %s, "%s" is in %s', ([language, name, aisle]) => {
  expect(guessAisle(name, language)).toBe(aisle);
});

test.for([
  ['English', ENGLISH_VOCABULARY],
  ['French', FRENCH_VOCABULARY],
  ['German', GERMAN_VOCABULARY],
])('the %s keyword table lists each phrase once', ([, { keywords }]) => {
  const phrases = Object.values(keywords).flatMap((list) =>
    list.split(',').map((phrase) => listWords(phrase).join(' ')),
  );

  expect(phrases.filter((phrase, index) => phrases.indexOf(phrase) !== index)).toEqual([]);
});
