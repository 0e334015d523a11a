import type { ServerArea } from '../context';

export const billingArea: ServerArea = {};
