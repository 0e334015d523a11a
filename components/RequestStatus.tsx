import { useTranslation } from 'react-i18next';

import { describeError, isRetryable } from '../lib/format/errors';
import { Notice } from './Notice';
import { useSlowCallOverlay } from './SlowCallOverlay';

interface RequestStatusProps {
  /** A React Query mutation. */
  request: { isPending: boolean; error: Error | null };
  /** Omitted where the form's own button retries. */
  onRetry?(): void;
}

/** The slow-call spinner and the error, with a retry where one can help, of a call that needs a connection. */
export function RequestStatus({ request, onRetry }: RequestStatusProps) {
  const { t } = useTranslation();
  useSlowCallOverlay(request.isPending);
  if (!request.error) return null;
  const action = onRetry && isRetryable(request.error) ? { label: t('common.retry'), onPress: onRetry } : undefined;
  return <Notice tone="danger" message={describeError(request.error)} action={action} />;
}
