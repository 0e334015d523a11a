import './i18n';

import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ReducedMotionConfig, ReduceMotion, useReducedMotion } from 'react-native-reanimated';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useIsMotionReduced } from './components/useIsMotionReduced';
import { lightColors } from './constants/theme';
import { ServicesContext } from './contexts/ServicesContext';
import { reportError } from './lib/reportError';
import type { Services } from './lib/services';
import { PreferencesGate } from './navigation/PreferencesGate';
import { SessionGate } from './navigation/SessionGate';
import { ProblemScreen } from './screens/frame/ProblemScreen';

function AppCrash({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return <ProblemScreen message={t('common.problem.crash')} onRetry={resetErrorBoundary} />;
}

/** Reanimated reads the reduced-motion setting only at launch. This passes it a later change. */
function ReducedMotionOverride() {
  const wasMotionReducedAtLaunch = useReducedMotion();
  const isMotionReduced = useIsMotionReduced();
  if (isMotionReduced === wasMotionReducedAtLaunch) return null;
  return <ReducedMotionConfig mode={isMotionReduced ? ReduceMotion.Always : ReduceMotion.Never} />;
}

export default function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <ReducedMotionOverride />
      <KeyboardProvider>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ServicesContext value={services}>
            <PreferencesGate>
              <StatusBar style="light" />
              <ErrorBoundary FallbackComponent={AppCrash} onError={reportError}>
                <SessionGate />
              </ErrorBoundary>
            </PreferencesGate>
          </ServicesContext>
        </SafeAreaProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

// The splash screen's color, which shows while the stored session loads.
const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: lightColors.brand } });
