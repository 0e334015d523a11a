import type { Services } from '../lib/services';
import { createLocalPushGateway } from './localPushGateway';

/** Adds the stand-ins that phone and browser share. */
export function addLocalServices(services: Services): Services {
  return { ...services, pushGateway: createLocalPushGateway(services.notifications) };
}
