import { union } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { LANGUAGES } from '../../domain/languages';
import { listWords } from '../../domain/tasks/phrase/tokens';
import { getLanguage } from '../../lib/format/language';

const EMOJIS = {
  teeth: '🦷',
  bath: '🛁',
  bed: '🛏️',
  clothes: '👕',
  shoes: '👟',
  toys: '🧸',
  table: '🍽️',
  pets: '🐾',
  plants: '🌱',
  school: '🎒',
  reading: '📚',
  music: '🎵',
  trash: '🗑️',
  cleaning: '🧹',
};

/** A picture for a child who cannot read yet. The title may be in another member's language. */
export function pickChoreEmoji(title: string, t: TFunction): string {
  const titleWords = listWords(title);
  for (const language of union([getLanguage()], LANGUAGES)) {
    const topic = (Object.keys(EMOJIS) as (keyof typeof EMOJIS)[]).find((name) =>
      listWords(t(`tasks.day.keywords.${name}`, { lng: language })).some((keyword) => titleWords.includes(keyword)),
    );
    if (topic) return EMOJIS[topic];
  }
  return '⭐';
}
