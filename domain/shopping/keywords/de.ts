import type { Vocabulary } from '../keywordIndex';

export const GERMAN_VOCABULARY: Vocabulary = {
  headPosition: 'last',
  hasCompounds: true,
  prepositions: 'in, mit, für',
  markers: { Frozen: 'TK' },
  freshWords: 'frisch',
  freshKeywords: {},
  keywords: {
    Produce: 'Apfel',
    Bakery: 'Brot',
    Dairy: 'Milch',
    Meat: 'Fleisch',
    Frozen: 'Eis',
    Pantry: 'Mehl',
    Household: 'Seife',
    Other: 'Wein',
  },
};
