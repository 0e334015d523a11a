import { useState, type CSSProperties } from 'react';

import type { BarcodeScannerProps } from '../../lib/cards/devices';

const SCAN_TYPES = ['ean13', 'upc_a', 'code128', 'qr', 'code39', 'pdf417'];
const PANEL_STYLE: CSSProperties = {
  display: 'grid',
  gridTemplateColumns: '2fr 3fr',
  gap: 8,
  margin: 'auto',
  width: 224,
};
const CONTROL_STYLE: CSSProperties = {
  minWidth: 0,
  height: 44,
  padding: '0 8px',
  border: 0,
  borderRadius: 8,
  background: '#374151',
  color: '#fff',
  font: '14px Roboto, system-ui, sans-serif',
};

/** In place of a camera preview, asks what the camera would have read. */
export function BrowserBarcodeScanner({ onScan, onError }: BarcodeScannerProps) {
  const [type, setType] = useState('ean13');
  const [data, setData] = useState('2001234567893');
  return (
    <div style={PANEL_STYLE}>
      <select
        aria-label="Scanned type"
        value={type}
        onChange={(event) => setType(event.target.value)}
        style={CONTROL_STYLE}
      >
        {SCAN_TYPES.map((scanType) => (
          <option key={scanType}>{scanType}</option>
        ))}
      </select>
      <input
        aria-label="Scanned data"
        value={data}
        onChange={(event) => setData(event.target.value)}
        style={CONTROL_STYLE}
      />
      <button onClick={onError} style={CONTROL_STYLE}>
        Fail
      </button>
      <button onClick={() => onScan({ type, data })} style={CONTROL_STYLE}>
        Simulate scan
      </button>
    </div>
  );
}
