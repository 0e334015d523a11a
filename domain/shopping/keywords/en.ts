import type { Vocabulary } from '../keywordIndex';

export const ENGLISH_VOCABULARY: Vocabulary = {
  headPosition: 'last',
  hasCompounds: false,
  prepositions: 'in, with, for',
  markers: { Frozen: 'frozen' },
  freshWords: 'fresh',
  freshKeywords: {},
  keywords: {
    Produce: 'apple, banana, lemon, onion, garlic, tomato, potato, carrot',
    Bakery: 'bread',
    Dairy: 'milk, butter, egg, cheese, cream',
    Meat: 'chicken, beef, pork, salmon',
    Frozen: 'ice cream',
    Pantry: 'flour, sugar, salt, oil, rice, pasta',
    Household: 'soap',
    Other: 'wine',
  },
};
