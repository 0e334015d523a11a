import type { ServerArea } from '../context';

export const reminderArea: ServerArea = {};
