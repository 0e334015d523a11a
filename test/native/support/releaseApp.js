import { jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';

import { secureTokenStore } from '../../../lib/device/tokenStore';
import { startMemoryServer } from '../../support/memoryServer';

/** Runs the release entry on a phone where the owner is signed in. Call it once in a test file. */
export async function loadReleaseApp() {
  const server = await startMemoryServer();
  const family = await server.createFamily();
  const { token, email, householdId, memberId } = family.owner;
  globalThis.fetch = server.fetch;
  await secureTokenStore.write(token);
  await AsyncStorage.setItem(
    'account',
    JSON.stringify({ user_id: memberId, email, membership: { household_id: householdId, member_id: memberId } }),
  );

  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  // Importing `expo` registers a placeholder under the same name first.
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  return { family, RootComponent: getRootComponent() };
}
