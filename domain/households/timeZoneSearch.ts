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
  rawTimeZones.map((zone) => {
    const placeNames = [...zone.mainCities, zone.countryName];
    return {
      zone,
      placeNames: placeNames.map((name) => splitWords(name).join(' ')),
      words: splitWords([...placeNames, zone.alternativeName, ...zone.group].join(' ')),
    };
  }),
);

/** Lower is better: the whole name of a city or country, then the start of one, then any other match. */
function rankMatch(placeNames: string[], query: string): number {
  if (placeNames.includes(query)) return 0;
  return placeNames.some((name) => name.startsWith(query)) ? 1 : 2;
}

/** Finds zones by the start of any words of a city, country, common name or IANA name. */
export function searchTimeZones(query: string): RawTimeZone[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return [];
  const matches = getSearchIndex().filter(({ words }) =>
    queryWords.every((prefix) => words.some((word) => word.startsWith(prefix))),
  );
  return sortBy(matches, [({ placeNames }) => rankMatch(placeNames, queryWords.join(' '))])
    .slice(0, MAX_MATCH_COUNT)
    .map(({ zone }) => zone)
    .filter(({ name }) => isValidTimeZone(name));
}
