import { Camera as ExpoCamera } from 'expo-camera';

import type { Camera } from '../cards/devices';

export const deviceCamera: Camera = {
  async getPermission() {
    const { granted, canAskAgain } = await ExpoCamera.getCameraPermissionsAsync();
    if (granted) return 'granted';
    // Android can report "denied" and still show another prompt.
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    return (await ExpoCamera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
  },
};
