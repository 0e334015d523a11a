import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useRef } from 'react';

import { layout } from '../constants/layout';
import type { BarcodeScannerProps } from '../lib/cards/devices';

// Types that the app cannot draw are read too, so that their number need not be typed.
const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'code128',
    'code39',
    'code93',
    'codabar',
    'itf14',
    'qr',
    'pdf417',
    'aztec',
    'datamatrix',
  ],
};

// Android decodes binary content as UTF-8, and substitutes this character for invalid bytes.
const REPLACEMENT_CHARACTER = '\uFFFD';

export function NativeBarcodeScanner({ onScan, onError }: BarcodeScannerProps) {
  // The camera reports a barcode again for every frame that shows it.
  const hasScanned = useRef(false);

  function handleBarcode({ type, data, raw }: BarcodeScanningResult) {
    // On Android `data` is display text and `raw` is the content. On iOS `data` is missing for binary content.
    const content = raw || data;
    if (hasScanned.current || !content || content.includes(REPLACEMENT_CHARACTER)) return;
    hasScanned.current = true;
    onScan({ type, data: content });
  }

  return (
    <CameraView
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={handleBarcode}
      onMountError={onError}
      style={layout.fill}
    />
  );
}
