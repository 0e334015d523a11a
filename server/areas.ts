import { authArea } from './auth/area';
import { billingArea } from './billing/area';
import { calendarArea } from './calendars/area';
import type { ServerArea } from './context';
import { householdArea } from './households/area';
import { mediaArea } from './media/area';
import { privacyArea } from './privacy/area';
import { recipeArea } from './recipes/area';
import { reminderArea } from './reminders/area';
import { taskArea } from './tasks/area';

export const serverAreas: ServerArea[] = [
  authArea,
  householdArea,
  privacyArea,
  taskArea,
  reminderArea,
  recipeArea,
  mediaArea,
  billingArea,
  calendarArea,
];
