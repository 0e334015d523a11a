import { memoizeBounded } from '../memoizeBounded';
import { getNameKey } from './names';

/** German nouns whose plural is not formed with -n. Each also ends compounds, such as "Granatapfel". */
const GERMAN_NOUN_FORMS = `
  Apfel/Äpfel, Bier/Biere, Blatt/Blätter, Brot/Brote, Brust/Brüste, Eigelb/Eigelbe, Frucht/Früchte, Getränk/Getränke,
  Gewürz/Gewürze, Glas/Gläser, Heft/Hefte, Holz/Hölzer, Huhn/Hühner, Kern/Kerne, Kloß/Klöße, Kopf/Köpfe,
  Kürbis/Kürbisse, Licht/Lichter, Nuss/Nüsse, Pilz/Pilze, Pizza/Pizzen, Sack/Säcke, Saft/Säfte, Salat/Salate,
  Schwamm/Schwämme, Stift/Stifte, Tuch/Tücher, Wein/Weine, Wurst/Würste`;

/** Each rule turns a singular's key into its plural's, or the reverse. The first that matches applies. */
const GERMAN_NUMBER_RULES = [
  ...GERMAN_NOUN_FORMS.split(',').flatMap((forms) => {
    const [singular = '', plural = ''] = forms.split('/').map((form) => getNameKey(form));
    return [
      { pattern: new RegExp(`${singular}$`), replacement: plural },
      { pattern: new RegExp(`${plural}$`), replacement: singular },
    ];
  }),
  // Not in compounds, because "Schokoeis" has the key of "Schokoei".
  { pattern: /(^|[ -])ei$/, replacement: '$1eier' },
  { pattern: /(^|[ -])eier$/, replacement: '$1ei' },
  { pattern: /(\p{L}{3}el?)$/u, replacement: '$1n' },
  { pattern: /(\p{L}{3}el?)n$/u, replacement: '$1' },
];

/** English and French words that only look like a German singular and its plural. */
const DISTINCT_KEY_PATTERN = /(^| )(line|rame)n?$/;

/** The stored keys of the rows that are the same item as `name`: its own, and that of its German singular or plural. */
export const listMatchingKeys = memoizeBounded((name: string): string[] => {
  const key = getNameKey(name);
  const rule = GERMAN_NUMBER_RULES.find(({ pattern }) => pattern.test(key));
  return rule && !DISTINCT_KEY_PATTERN.test(key) ? [key, key.replace(rule.pattern, rule.replacement)] : [key];
});

export function isSameItemName(first: string, second: string): boolean {
  return listMatchingKeys(first).includes(getNameKey(second));
}
