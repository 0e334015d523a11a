import type { RulesByTable } from '../sync/tableRules';
import { getNoticeExpiry } from './notices';
import type { DeliveryReceipt, InboxNotice } from './types';

export interface ReminderTables {
  delivery_receipts: DeliveryReceipt;
  inbox_notices: InboxNotice;
}

/** Only the server writes these tables. */
export const reminderRules: RulesByTable<ReminderTables> = {
  delivery_receipts: {},
  inbox_notices: { getAudience: (notice) => notice.recipient_id, getExpiry: getNoticeExpiry },
};
