export const LOGO_SIZE = 100;

/** A house with an arched doorway, and a tick in the doorway. */
export const LOGO_PATHS = [
  'M45 8a8 8 0 0 1 10 0l34 28a8 8 0 0 1 3 6v42a8 8 0 0 1-8 8H73V62a23 23 0 0 0-46 0v30H16a8 8 0 0 1-8-8V42a8 8 0 0 1 3-6z',
  'M36 70a4 4 0 0 1 5.7-5.6l5 5 11.3-13a4 4 0 0 1 6 5.200L50 78a4 4 0 0 1-5.9.2z',
];
