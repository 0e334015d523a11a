import type { MaintenanceCategory } from './maintenance';
import { formatRecurrenceRule } from './recurrenceRule';

/** Each template's category, and its usual interval in months. Titles are in the locale files, by id. */
const TEMPLATES = {
  dishwasherFilter: ['appliances', 1],
  washingMachine: ['appliances', 2],
  descaleKettle: ['appliances', 2],
  rangeHoodFilter: ['appliances', 3],
  oven: ['appliances', 4],
  fridgeCoils: ['appliances', 6],
  waterFilter: ['appliances', 6],
  furnaceFilter: ['heating', 3],
  extractorFans: ['heating', 6],
  heatingService: ['heating', 12],
  coolingService: ['heating', 12],
  radiators: ['heating', 12],
  chimney: ['heating', 12],
  drains: ['plumbing', 3],
  sumpPump: ['plumbing', 3],
  leaks: ['plumbing', 6],
  showerHeads: ['plumbing', 6],
  waterHeater: ['plumbing', 12],
  bathSeals: ['plumbing', 12],
  smokeAlarms: ['safety', 1],
  firstAidKit: ['safety', 6],
  alarmBatteries: ['safety', 12],
  fireExtinguisher: ['safety', 12],
  dryerVent: ['safety', 12],
  gutters: ['outdoors', 6],
  hedges: ['outdoors', 6],
  roof: ['outdoors', 12],
  outdoorTaps: ['outdoors', 12],
  tirePressure: ['vehicles', 1],
  carService: ['vehicles', 12],
  bikes: ['vehicles', 12],
  mattresses: ['other', 6],
} satisfies Record<string, [MaintenanceCategory, number]>;

export type TemplateId = keyof typeof TEMPLATES;

export const TEMPLATE_IDS = Object.keys(TEMPLATES) as TemplateId[];

export function getTemplateFields(id: TemplateId): { category: MaintenanceCategory; recurrence_rule: string } {
  const [category, monthCount] = TEMPLATES[id];
  const period =
    monthCount === 12
      ? ({ frequency: 'YEARLY', interval: 1 } as const)
      : ({ frequency: 'MONTHLY', interval: monthCount } as const);
  return { category, recurrence_rule: formatRecurrenceRule({ ...period, weekdays: [] }) };
}
