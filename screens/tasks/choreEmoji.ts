import type { TFunction } from 'i18next';

import { listWords } from '../../domain/tasks/phrase/tokens';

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

/** A picture for a child who cannot read yet, from the keywords in the locale file. */
export function pickChoreEmoji(title: string, t: TFunction): string {
  const titleWords = listWords(title);
  const topic = (Object.keys(EMOJIS) as (keyof typeof EMOJIS)[]).find((name) =>
    listWords(t(`tasks.day.keywords.${name}`)).some((keyword) => titleWords.includes(keyword)),
  );
  return topic ? EMOJIS[topic] : '⭐';
}
