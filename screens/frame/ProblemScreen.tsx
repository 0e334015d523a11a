import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { BareScreen } from './BareScreen';

interface ProblemScreenProps {
  message: string;
  onRetry(): void;
}

export function ProblemScreen({ message, onRetry, children }: PropsWithChildren<ProblemScreenProps>) {
  const { t } = useTranslation();
  return (
    <BareScreen>
      <EmptyState
        emoji="🌧️"
        title={t('common.problem.title')}
        message={message}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
      {children}
    </BareScreen>
  );
}
