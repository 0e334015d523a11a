import type { PermissionStatus } from '../../lib/reminders/notifications';
import { createStoredState } from './storedState';

/** A system permission, stored as `<name>Permission`. `<name>PromptAnswer` is how its one prompt is answered. */
export function createBrowserPermission(name: string) {
  const permission = createStoredState<PermissionStatus>(`${name}Permission`, 'undetermined');
  const promptAnswer = createStoredState<PermissionStatus>(`${name}PromptAnswer`, 'granted');
  return {
    getPermission: async () => permission.read(),
    async requestPermission() {
      if (permission.read() === 'undetermined') permission.write(promptAnswer.read());
      return permission.read();
    },
  };
}
