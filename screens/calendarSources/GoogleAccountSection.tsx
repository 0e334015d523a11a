import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { RequestStatus } from '../../components/RequestStatus';
import { useConfirm } from '../../contexts/DialogContext';
import type { CalendarSource, GoogleAccount } from '../../domain/calendars/types';
import { useConnectGoogle, useDisconnectGoogle } from '../../hooks/useCalendarConnections';
import { SourceCard } from './SourceCard';
import { SourceSection } from './SourceSection';

export function GoogleAccountSection({ account, sources }: { account: GoogleAccount; sources: CalendarSource[] }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { connectGoogle, consentRequest } = useConnectGoogle();
  const disconnectRequest = useDisconnectGoogle();
  const { id, email } = account;
  const needsWriteAccess = sources.some((source) => source.write_target);
  const reconnect = () => void connectGoogle({ email, can_write: needsWriteAccess });

  async function confirmAndDisconnect() {
    const isConfirmed = await confirm({
      title: t('calendar.google.disconnectTitle'),
      message: t('calendar.google.disconnectMessage', { email }),
      confirmLabel: t('calendar.google.disconnect'),
      isDestructive: true,
    });
    if (isConfirmed) disconnectRequest.mutate(id);
  }

  return (
    <SourceSection title={t('calendar.google.accountTitle', { email })}>
      {(account.needs_reconnect || (needsWriteAccess && !account.can_write)) && (
        <Notice
          tone="warning"
          message={t('calendar.google.reconnectMessage')}
          action={{ label: t('calendar.google.reconnect'), onPress: reconnect }}
        />
      )}
      <RequestStatus request={consentRequest} onRetry={reconnect} />
      {sources.map((source) => (
        <SourceCard key={source.id} name={source.name} source={source} />
      ))}
      <RequestStatus request={disconnectRequest} onRetry={() => disconnectRequest.mutate(id)} />
      <Button
        variant="link"
        label={t('calendar.google.disconnect')}
        accessibilityLabel={t('calendar.google.disconnectAccount', { email })}
        isBusy={disconnectRequest.isPending}
        onPress={confirmAndDisconnect}
      />
    </SourceSection>
  );
}
