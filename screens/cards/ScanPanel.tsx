import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { layout } from '../../constants/layout';
import { radii, spacing, type Colors } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useStyles } from '../../contexts/ThemeContext';
import { parseScan, type BarcodeScan } from '../../domain/cards/scan';
import type { CardCode } from '../../domain/cards/types';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { playSuccessHaptic } from '../../lib/device/haptics';
import { announceMessage } from '../../lib/device/screenReader';
import { PermissionNotice } from '../frame/PermissionNotice';

/** The Scan button, which opens a viewfinder in place. The camera permission is requested only on that tap. */
export function ScanPanel({ onScan }: { onScan(code: CardCode): void }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { BarcodeScanner } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const [phase, setPhase] = useState<'idle' | 'scanning' | 'failed'>('idle');

  function startScanning() {
    Keyboard.dismiss();
    requestPermission().then(
      (answer) => setPhase(answer === 'granted' ? 'scanning' : 'idle'),
      () => setPhase('failed'),
    );
  }

  function finishScanning(scan: BarcodeScan) {
    playSuccessHaptic();
    announceMessage(t('cards.scan.done'));
    setPhase('idle');
    onScan(parseScan(scan));
  }

  if (permission === undefined) return null;
  if (permission === 'denied') return <PermissionNotice message={t('cards.scan.denied')} />;
  if (phase !== 'scanning') {
    return (
      <>
        <Button variant="tinted" icon="barcode-outline" label={t('cards.scan.start')} onPress={startScanning} />
        {phase === 'failed' && <Notice tone="warning" message={t('cards.scan.failed')} />}
      </>
    );
  }
  return (
    <View style={layout.column}>
      <View style={styles.viewfinder}>
        <BarcodeScanner onScan={finishScanning} onError={() => setPhase('failed')} />
        <View style={styles.guide} />
      </View>
      <AppText variant="caption" color="secondaryText" align="center">
        {t('cards.scan.hint')}
      </AppText>
      <Button variant="outlined" label={t('cards.scan.stop')} onPress={() => setPhase('idle')} />
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    viewfinder: { height: 240, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.barcode },
    guide: {
      position: 'absolute',
      inset: spacing.xl,
      borderWidth: 2,
      borderRadius: radii.button,
      borderColor: colors.barcodeFill,
      pointerEvents: 'none',
    },
  });
}
