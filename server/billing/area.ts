import type { ServerArea } from '../context';
import { renewPurchases } from './purchases';
import { createBillingRouter } from './routes';

export const billingArea: ServerArea = {
  createRouter: createBillingRouter,
  createJobHandlers: (context) => ({ renew_purchases: () => renewPurchases(context) }),
  cronItems: [{ task: 'renew_purchases', match: '*/30 * * * *' }],
  getCapabilities: ({ verifyPurchase }) => ({ purchases: verifyPurchase !== undefined }),
};
