import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { once, sortBy } from 'es-toolkit';

import { foldText } from '../input/text';
import { isValidTimeZone } from '../time/wallClock';

const MAX_MATCH_COUNT = 12;

function splitWords(text: string): string[] {
  return foldText(text)
    .split(/[\s/_,.-]+/)
    .filter(Boolean);
}

const getSearchIndex = once(() =>
  rawTimeZones.map((zone) => ({
    zone,
    shownWords: splitWords([...zone.mainCities, zone.countryName, zone.alternativeName].join(' ')),
    aliasWords: splitWords(zone.group.join(' ')),
  })),
);

/** Finds zones by the start of any words of a city, country, common name or IANA name. */
export function searchTimeZones(query: string): RawTimeZone[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return [];
  const matchesQuery = (words: string[]) => queryWords.every((prefix) => words.some((word) => word.startsWith(prefix)));
  const matches = getSearchIndex().filter(({ shownWords, aliasWords }) => matchesQuery([...shownWords, ...aliasWords]));
  return sortBy(matches, [({ shownWords }) => (matchesQuery(shownWords) ? 0 : 1)])
    .slice(0, MAX_MATCH_COUNT)
    .map(({ zone }) => zone)
    .filter(({ name }) => isValidTimeZone(name));
}
