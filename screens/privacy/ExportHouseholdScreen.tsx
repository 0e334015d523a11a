import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { RequestStatus } from '../../components/RequestStatus';
import { Sheet } from '../../components/Sheet';
import { useHouseholdSession } from '../../contexts/HouseholdContext';
import { useObservable } from '../../hooks/useObservable';
import { useHouseholdExport } from '../../hooks/usePrivacy';
import type { DownloadedFile } from '../../lib/fileDownloader';
import { describeError } from '../../lib/format/errors';

function ReadyExport({ file }: { file: DownloadedFile }) {
  const { t } = useTranslation();
  const { error, mutate: shareFile } = useMutation({ mutationFn: () => file.share() });
  return (
    <>
      <Notice tone={error ? 'danger' : 'success'} message={error ? describeError(error) : t('privacy.export.ready')} />
      <Button icon="share-outline" label={t('privacy.export.share')} onPress={shareFile} />
    </>
  );
}

export default function ExportHouseholdScreen() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const pendingCount = useObservable(useHouseholdSession().client.replica.pendingCount);
  const request = useHouseholdExport();

  return (
    <Sheet title={t('privacy.export.title')} onClose={navigation.goBack}>
      <AppText>{t('privacy.export.description')}</AppText>
      {pendingCount > 0 && <Notice tone="warning" message={t('privacy.export.pending', { count: pendingCount })} />}
      {request.data ? (
        <ReadyExport file={request.data} />
      ) : (
        <>
          <RequestStatus request={request} onRetry={request.mutate} />
          <Button label={t('privacy.export.create')} isBusy={request.isPending} onPress={request.mutate} />
        </>
      )}
    </Sheet>
  );
}
