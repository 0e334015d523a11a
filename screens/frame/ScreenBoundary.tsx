import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { reportError } from '../../lib/reportError';
import { ProblemScreen } from './ProblemScreen';

function ScreenCrash({ resetErrorBoundary }: FallbackProps) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <ProblemScreen message={t('common.problem.crash')} onRetry={resetErrorBoundary}>
      {navigation.canGoBack() && <Button variant="link" label={t('common.back')} onPress={navigation.goBack} />}
    </ProblemScreen>
  );
}

/** Confines a crash to one screen. The queue lives outside React, so it is unaffected. */
export function ScreenBoundary({ children }: PropsWithChildren) {
  return (
    <ErrorBoundary FallbackComponent={ScreenCrash} onError={reportError}>
      {children}
    </ErrorBoundary>
  );
}
