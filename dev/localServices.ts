import type { Services } from '../lib/services';
import { createLocalBilling } from './localBilling';
import { createLocalPushGateway } from './localPushGateway';

/** Adds the stand-ins that phone and browser share. */
export function addLocalServices(services: Services): Services {
  return {
    ...services,
    billing: createLocalBilling(services),
    pushGateway: createLocalPushGateway(services.notifications),
  };
}
