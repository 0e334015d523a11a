import { buildTranslation } from '../buildTranslation';
import calendar from './calendar.json';
import cards from './cards.json';
import common from './common.json';
import home from './home.json';
import maintenance from './maintenance.json';
import members from './members.json';
import more from './more.json';
import onboarding from './onboarding.json';
import plan from './plan.json';
import privacy from './privacy.json';
import recipes from './recipes.json';
import reminders from './reminders.json';
import shopping from './shopping.json';
import tasks from './tasks.json';

export const fr = buildTranslation({
  calendar,
  cards,
  common,
  home,
  maintenance,
  members,
  more,
  onboarding,
  plan,
  privacy,
  recipes,
  reminders,
  shopping,
  tasks,
});
