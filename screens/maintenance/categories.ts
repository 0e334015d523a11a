import type { TFunction } from 'i18next';

import { isKnownCategory, type MaintenanceCategory } from '../../domain/tasks/maintenance';

const CATEGORY_EMOJIS: Record<MaintenanceCategory, string> = {
  appliances: '🔌',
  heating: '🌡️',
  plumbing: '🚰',
  safety: '🧯',
  outdoors: '🌳',
  vehicles: '🚗',
  other: '🔧',
};

export function describeCategory(category: string | null, t: TFunction): { emoji: string; label: string } {
  const name = category ?? 'other';
  if (!isKnownCategory(name)) return { emoji: CATEGORY_EMOJIS.other, label: name };
  return { emoji: CATEGORY_EMOJIS[name], label: t(`maintenance.categories.${name}`) };
}
