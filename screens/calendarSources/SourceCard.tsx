import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { RequestStatus } from '../../components/RequestStatus';
import { SwitchRow } from '../../components/SwitchRow';
import { layout } from '../../constants/layout';
import { useSourceToggles, type DeviceSourceIdentity } from '../../hooks/useSourceToggles';
import { SourceHeader, type SourceHeaderProps } from './SourceHeader';

interface SourceCardProps extends SourceHeaderProps {
  /** What to insert when a device calendar has no source yet. */
  identity?: DeviceSourceIdentity;
  isWritable?: boolean;
}

/** One of the member's own calendars, with its toggles. */
export function SourceCard({ identity, source, isWritable = source?.is_writable, ...headerProps }: SourceCardProps) {
  const { t } = useTranslation();
  const { setShared, setWriteTarget, consentRequest, hasPremium } = useSourceToggles(source, identity);
  const isWriteTarget = source?.write_target ?? false;

  function getWriteHint() {
    if (!isWritable) return t('calendar.sources.readOnly');
    if (hasPremium) return undefined;
    return t(isWriteTarget ? 'calendar.sources.writingPaused' : 'calendar.sources.premiumOnly');
  }

  return (
    <Card role="group" aria-label={headerProps.name} style={layout.column}>
      <SourceHeader {...headerProps} source={source} />
      <View>
        <SwitchRow label={t('calendar.sources.share')} value={source?.shared ?? false} onChange={setShared} />
        {source?.provider !== 'feed' && (
          <SwitchRow
            label={t('calendar.sources.write')}
            hint={getWriteHint()}
            value={isWriteTarget}
            isDisabled={!isWritable && !isWriteTarget}
            onChange={setWriteTarget}
          />
        )}
      </View>
      <RequestStatus request={consentRequest} onRetry={() => void setWriteTarget(true)} />
    </Card>
  );
}
