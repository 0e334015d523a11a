import { expect, jest, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { useHardwareBack } from '../../hooks/useHardwareBack';

test("Android's Back button calls onBack only while the step is mounted", () => {
  const onBack = jest.fn();
  const { unmount } = renderHook(() => useHardwareBack(onBack));
  DeviceEventEmitter.emit('hardwareBackPress');
  unmount();
  DeviceEventEmitter.emit('hardwareBackPress');

  expect(onBack).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
