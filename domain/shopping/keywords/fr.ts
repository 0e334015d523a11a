import type { Vocabulary } from '../keywordIndex';

export const FRENCH_VOCABULARY: Vocabulary = {
  headPosition: 'first',
  hasCompounds: false,
  prepositions: 'à, au, pour',
  markers: { Frozen: 'surgelé' },
  freshWords: 'frais',
  freshKeywords: {},
  keywords: {
    Produce: 'pomme',
    Bakery: 'pain',
    Dairy: 'lait',
    Meat: 'poulet',
    Frozen: 'glace',
    Pantry: 'farine',
    Household: 'savon',
    Other: 'vin',
  },
};
