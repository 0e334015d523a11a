import { countBy, uniq } from 'es-toolkit';

function getInitial([firstLetter = '']: string): string {
  return firstLetter.toUpperCase();
}

/** Each name's initial. Names that share one also get their first later letter that tells them apart. */
export function assignInitials(names: string[]): Map<string, string> {
  const distinctNames = uniq(names);
  const countsByInitial = countBy(distinctNames, getInitial);
  const initialsByName = new Map<string, string>();
  for (const name of distinctNames) {
    const initial = getInitial(name);
    const laterLetters = countsByInitial[initial] === 1 ? [] : [...name.replace(/\s/g, '')].slice(1);
    const takenInitials = new Set(initialsByName.values());
    const letter = laterLetters.find((candidate) => !takenInitials.has(initial + candidate)) ?? '';
    initialsByName.set(name, initial + letter);
  }
  return initialsByName;
}
