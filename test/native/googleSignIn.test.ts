// The package's own mock replaces only its native module. Its `exports` leave this file out.
import '../../node_modules/@react-native-google-signin/google-signin/jest/build/jest/setup';

import { afterEach, expect, jest, test } from '@jest/globals';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { createGoogleAccountPicker } from '../../lib/device/googleSignIn';

const CLIENT_IDS = { ios: { iosClientId: 'ios-client' }, android: { webClientId: 'web-client' } };
const pickAccount = createGoogleAccountPicker({ ...CLIENT_IDS.ios, ...CLIENT_IDS.android });

afterEach(() => void jest.clearAllMocks());

test("the other platform's client id alone offers no Google sign-in", () => {
  expect(createGoogleAccountPicker(Platform.OS === 'ios' ? CLIENT_IDS.android : CLIENT_IDS.ios)).toBeUndefined();
});

test("returns the ID token for this platform's client id", async () => {
  const configure = jest.spyOn(GoogleSignin, 'configure');

  expect(await pickAccount()).toEqual({ idToken: 'mockIdToken', email: 'mockEmail' });
  expect(configure).toHaveBeenCalledWith(CLIENT_IDS[Platform.OS]);
});

test("ends Google's own session, so that the next person gets the account chooser", async () => {
  const signOut = jest.spyOn(GoogleSignin, 'signOut');
  await pickAccount();

  expect(signOut).toHaveBeenCalledTimes(1);
});

test('cancelling resolves null', async () => {
  jest.spyOn(GoogleSignin, 'signIn').mockResolvedValueOnce({ type: 'cancelled', data: null });

  expect(await pickAccount()).toBeNull();
});

test('missing Play services have an error of their own', async () => {
  jest.spyOn(GoogleSignin, 'hasPlayServices').mockRejectedValueOnce(new Error('Play services not available'));

  await expect(pickAccount()).rejects.toMatchObject({ code: 'play_services_missing' });
});
