import { installTimeZoneRules } from '../../../server/timeZoneRules';

installTimeZoneRules();
