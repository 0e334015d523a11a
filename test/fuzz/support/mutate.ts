import type { SeededRandom } from '../../support/seededRandom';
import {
  EXTREME_NUMBERS,
  EXTREME_TIMES,
  HOSTILE_FRAGMENTS,
  LONG_TEXTS,
  PROTOTYPE_KEYS,
  WRONG_TYPES,
} from './hostileValues';

/** Replaces, repeats or deletes a few spans. Replacements come from HOSTILE_FRAGMENTS and `dictionary`. */
export function mutateText(random: SeededRandom, text: string, dictionary: string[] = HOSTILE_FRAGMENTS): string {
  const tokens = text.split(/\b/);
  for (let count = random.pickInteger(1, 4); count > 0; count -= 1) {
    const index = random.pickInteger(0, tokens.length);
    const span = tokens.slice(index, index + random.pickInteger(0, 3));
    const word = random.pickItem(dictionary);
    const replacements = ['', word, ` ${word} `, random.pickItem(HOSTILE_FRAGMENTS), span.join('').repeat(8)];
    tokens.splice(index, span.length, random.pickItem(replacements));
  }
  return tokens.join('');
}

/** Mostly a value of the same kind, which gets past the type checks to the rules behind them. */
function pickReplacement(random: SeededRandom, value, ids: string[]) {
  const anyKind = [WRONG_TYPES, EXTREME_NUMBERS, EXTREME_TIMES, LONG_TEXTS, HOSTILE_FRAGMENTS, ids];
  if (random.pickBoolean(0.7)) {
    if (typeof value === 'number') return random.pickItem(EXTREME_NUMBERS);
    if (typeof value === 'string' && /^\d{4}-/.test(value)) return random.pickItem(EXTREME_TIMES);
    if (typeof value === 'string' && /^\w{8}-\w{4}-/.test(value)) return random.pickItem([...ids, value.toUpperCase()]);
    if (typeof value === 'string')
      return random.pickBoolean(0.7) ? mutateText(random, value) : random.pickItem(LONG_TEXTS);
  }
  return random.pickItem(random.pickItem(anyKind));
}

/** Returns a copy of a JSON value with one part replaced, removed or added. `ids` are ids that are already in use. */
export function mutateJson(random: SeededRandom, value, ids: string[]) {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  if (entries.length === 0 || random.pickBoolean(0.05)) return pickReplacement(random, value, ids);

  const index = random.pickInteger(0, entries.length - 1);
  const [key, child] = entries[index];
  const mutation = random.pickWeighted({ descend: 8, remove: 1, addPrototypeKey: 1 });
  if (mutation === 'descend') entries[index] = [key, mutateJson(random, child, ids)];
  if (mutation === 'remove') entries.splice(index, 1);
  if (mutation === 'addPrototypeKey') entries.push([random.pickItem(PROTOTYPE_KEYS), random.pickItem([value, child])]);
  return Array.isArray(value) ? entries.map((entry) => entry[1]) : Object.fromEntries(entries);
}
