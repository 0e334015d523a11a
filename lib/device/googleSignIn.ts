import { Platform } from 'react-native';

import { DomainError } from '../../domain/errors';
import type { GoogleAccountPicker } from '../session/googleAccountPicker';

type GoogleSignInModule = typeof import('@react-native-google-signin/google-signin');

interface GoogleClientIds {
  /** Android issues ID tokens for the web client. */
  webClientId?: string;
  iosClientId?: string;
}

/** Returns undefined on a platform that has no client id. */
export function createGoogleAccountPicker({
  webClientId,
  iosClientId,
}: GoogleClientIds): GoogleAccountPicker | undefined {
  const configuration = Platform.OS === 'ios' ? iosClientId && { iosClientId } : webClientId && { webClientId };
  if (!configuration) return undefined;

  return async () => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- the import throws where the native module is missing
    const { GoogleSignin }: GoogleSignInModule = require('@react-native-google-signin/google-signin');
    GoogleSignin.configure(configuration);
    await GoogleSignin.hasPlayServices().catch(() => {
      throw new DomainError(422, 'play_services_missing', 'Google Play services are missing or out of date');
    });
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') return null;
    // Google would otherwise keep its own session, and skip the account chooser next time.
    await GoogleSignin.signOut();
    const { idToken, user } = response.data;
    if (!idToken) throw new Error('Google returned no idToken; check the configured client id');
    return { idToken, email: user.email };
  };
}
