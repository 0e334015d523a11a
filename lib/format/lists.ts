import { t } from 'i18next';

/** Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items[0] ?? '';
  return t('common.list.end', { items: items.slice(0, -1).join(t('common.list.separator')), last: items.at(-1) });
}
