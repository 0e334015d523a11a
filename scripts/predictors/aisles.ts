import type { Language } from '../../domain/languages';
import { guessAisle } from '../../domain/shopping/aisles';

export function predictAnswer({ name, language }: { name: string; language: Language }) {
  return { aisle: guessAisle(name, language) };
}
