import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useChoose } from '../contexts/DialogContext';
import { useServices } from '../contexts/ServicesContext';
import type { SourceChanges } from '../domain/calendars/schemas';
import type { CalendarSource } from '../domain/calendars/types';
import { isPremium } from '../domain/households/plan';
import type { OpDraft } from '../domain/sync/protocol';
import { useConnectGoogle } from './useCalendarConnections';
import { useCommit } from './useCommit';
import { useHousehold } from './useHousehold';
import { useNow } from './useNow';
import { useRow } from './useRows';

export type DeviceSourceIdentity = Pick<CalendarSource, 'external_id' | 'name' | 'installation_id'>;

/** A calendar's two toggles. A device calendar has a source only while one is on, so its name stays on the phone. */
export function useSourceToggles(source: CalendarSource | undefined, identity?: DeviceSourceIdentity) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const commit = useCommit();
  const choose = useChoose();
  const { createId } = useServices();
  const hasPremium = isPremium(useHousehold(), useNow());
  const googleAccount = useRow('google_accounts', source?.google_account_id ?? undefined);
  const { connectGoogle, consentRequest } = useConnectGoogle();

  function buildDraft(changes: SourceChanges): OpDraft {
    const table = 'calendar_sources';
    if (!source)
      return { table, op: 'insert', payload: { ...identity, ...changes, provider: 'device', id: createId() } };
    const { id, provider, shared, write_target: isWriteTarget } = { ...source, ...changes };
    if (provider === 'device' && !shared && !isWriteTarget) return { table, op: 'delete', payload: { id } };
    return { table, op: 'update', payload: { ...changes, id } };
  }

  async function setShared(isShared: boolean) {
    if (!isShared) return void commit([buildDraft({ shared: false })], t('calendar.toasts.unshared'));
    const isBusyOnly = await choose({
      title: t('calendar.sources.shareTitle'),
      message: t('calendar.sources.shareMessage'),
      choices: [
        { value: false, label: t('calendar.sources.fullDetails') },
        { value: true, label: t('calendar.sources.busyOnly') },
      ],
    });
    if (isBusyOnly !== null)
      await commit([buildDraft({ shared: true, busy_only: isBusyOnly })], t('calendar.toasts.shared'));
  }

  async function setWriteTarget(isWriteTarget: boolean) {
    if (!isWriteTarget) return void commit([buildDraft({ write_target: false })], t('calendar.toasts.writingStopped'));
    if (!hasPremium) return navigation.navigate('Premium', { feature: 'calendarSync' });
    const needsConsent = googleAccount?.can_write === false;
    if (needsConsent && !(await connectGoogle({ email: googleAccount.email, can_write: true }))) return;
    await commit([buildDraft({ write_target: true })], t('calendar.toasts.writingStarted'));
  }

  return { setShared, setWriteTarget, consentRequest, hasPremium };
}
