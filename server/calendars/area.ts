import type { ServerArea } from '../context';

export const calendarArea: ServerArea = {};
