import { expect, jest, test } from '@jest/globals';
import { NativeModules } from 'react-native';

jest.unmock('@react-native-community/netinfo');

test("NetInfo's reachability probe calls no host", async () => {
  // As on iOS, the native state has no isInternetReachable, which is when NetInfo would probe.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true, details: {} });
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));
  jest.useFakeTimers();

  const { subscribeToConnectivity } = jest.requireActual('../../lib/device/connectivity');
  subscribeToConnectivity(() => {});
  await jest.advanceTimersByTimeAsync(120_000);

  expect(await jest.requireActual('@react-native-community/netinfo').fetch()).toMatchObject({ isConnected: true });
  expect(globalThis.fetch).not.toHaveBeenCalled();
});
