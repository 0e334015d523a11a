import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getBrightnessAsync } from 'expo-brightness';
import { Camera } from 'expo-camera';
import { AppState, Platform } from 'react-native';

import { NativeBarcodeScanner } from '../../components/NativeBarcodeScanner';
import { createDeviceBrightness } from '../../lib/device/brightness';
import { deviceCamera } from '../../lib/device/camera';
import { loadReleaseApp } from './support/releaseApp';

const USER_LEVEL = 0.3;
const WAIT_OPTIONS = { timeout: 30_000 };

// iOS has one level for the whole phone. On Android the app's window overrides the system's level.
const mockDisplay = {};

jest.mock('expo-brightness', () => {
  const isAndroid = jest.requireActual('react-native').Platform.OS === 'android';
  return {
    getBrightnessAsync: jest.fn(),
    setBrightnessAsync: async (level) => (mockDisplay[isAndroid ? 'windowLevel' : 'systemLevel'] = level),
    restoreSystemBrightnessAsync: async () => (mockDisplay.windowLevel = null),
  };
});

jest.mock('expo-keep-awake', () => ({
  ...jest.requireActual('expo-keep-awake'),
  activateKeepAwakeAsync: async () => (mockDisplay.isKeptAwake = true),
  deactivateKeepAwake: async () => (mockDisplay.isKeptAwake = false),
}));

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: {
    getCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestCameraPermissionsAsync: async () => ({ granted: true }),
  },
}));

const NORMAL_DISPLAY = { systemLevel: USER_LEVEL, windowLevel: null, isKeptAwake: false };
const RAISED_DISPLAY = {
  ...NORMAL_DISPLAY,
  [Platform.OS === 'android' ? 'windowLevel' : 'systemLevel']: 1,
  isKeptAwake: true,
};

beforeEach(() => {
  Object.assign(mockDisplay, NORMAL_DISPLAY);
  getBrightnessAsync.mockImplementation(async () => mockDisplay.windowLevel ?? mockDisplay.systemLevel);
});

function emitBarcode(result) {
  fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', result);
}

describe('brightness', () => {
  test('raising twice still restores the original level', async () => {
    const brightness = createDeviceBrightness();
    await brightness.raise();
    await brightness.raise();
    await brightness.restore();

    expect(mockDisplay).toEqual(NORMAL_DISPLAY);
  });

  test('a restore waits for a raise that is still running', async () => {
    const brightness = createDeviceBrightness();
    await Promise.all([brightness.raise(), brightness.restore()]);

    expect(mockDisplay).toEqual(NORMAL_DISPLAY);
  });

  test('a second restore keeps a level that the user has set since', async () => {
    const brightness = createDeviceBrightness();
    await Promise.all([brightness.raise(), brightness.restore()]);
    mockDisplay.systemLevel = 0.6;
    await brightness.restore();

    expect(mockDisplay.systemLevel).toBe(0.6);
  });

  if (Platform.OS === 'android') {
    test('raises the level when the system level cannot be read', async () => {
      getBrightnessAsync.mockRejectedValue(new Error('SettingNotFoundException: screen_auto_brightness_adj'));
      await createDeviceBrightness().raise();

      expect(mockDisplay).toEqual(RAISED_DISPLAY);
    });
  }
});

describe('camera', () => {
  function collectScans(results) {
    const onScan = jest.fn();
    render(<NativeBarcodeScanner onScan={onScan} onError={jest.fn()} />);
    results.forEach(emitBarcode);
    return onScan.mock.calls.map(([scan]) => scan.data);
  }

  test('reports only the first barcode', () => {
    expect(collectScans(['1', '1', '2'].map((data) => ({ type: 'qr', data })))).toEqual(['1']);
  });

  test('prefers the raw content to the display text', () => {
    expect(collectScans([{ type: 'qr', data: '5550100', raw: 'tel:5550100' }])).toEqual(['tel:5550100']);
  });

  test('skips a barcode without text', () => {
    expect(collectScans([{ type: 'qr' }, { type: 'qr', data: '1' }])).toEqual(['1']);
  });

  test('skips binary content that was decoded with replacement characters', () => {
    expect(collectScans([{ type: 'qr', data: 'null', raw: 'A\uFFFD7' }])).toEqual([]);
  });

  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('maps the permission %j to %s', async (response, expected) => {
    Camera.getCameraPermissionsAsync.mockResolvedValueOnce(response);

    expect(await deviceCamera.getPermission()).toBe(expected);
  });
});

test('in the release app, a scanned card is bright only while the app is active', async () => {
  const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }, WAIT_OPTIONS));
  const { RootComponent } = await loadReleaseApp();
  render(<RootComponent />);
  fireEvent.press(await screen.findByRole('tab', { name: 'More' }, WAIT_OPTIONS));
  await pressButton(/Loyalty cards/);
  await pressButton('New card');
  await pressButton('Scan the barcode');
  await screen.findByRole('button', { name: 'Stop scanning' }, WAIT_OPTIONS);
  emitBarcode({ type: 'ean13', data: '012345678905' });
  fireEvent.changeText(screen.getByLabelText('Store'), 'Greenway');
  await pressButton('Save');
  await pressButton('Greenway, ending in 8905');
  await screen.findByLabelText('Barcode, UPC-A', {}, WAIT_OPTIONS);
  await waitFor(() => expect(mockDisplay).toEqual(RAISED_DISPLAY));

  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener('inactive')));

  await waitFor(() => expect(mockDisplay).toEqual(NORMAL_DISPLAY));
});
