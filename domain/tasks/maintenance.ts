/** The categories that the editor offers. `Task.category` may also hold free text from the API. */
export const MAINTENANCE_CATEGORIES = [
  'appliances',
  'heating',
  'plumbing',
  'safety',
  'outdoors',
  'vehicles',
  'other',
] as const;

export type MaintenanceCategory = (typeof MAINTENANCE_CATEGORIES)[number];

export function isKnownCategory(category: string): category is MaintenanceCategory {
  return (MAINTENANCE_CATEGORIES as readonly string[]).includes(category);
}
