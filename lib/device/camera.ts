import { Camera as ExpoCamera } from 'expo-camera';

import type { Camera } from '../cards/devices';
import { toPermissionStatus } from './permission';

export const deviceCamera: Camera = {
  getPermission: async () => toPermissionStatus(await ExpoCamera.getCameraPermissionsAsync()),

  async requestPermission() {
    return (await ExpoCamera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
  },
};
