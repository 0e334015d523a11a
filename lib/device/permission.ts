import type { PermissionStatus } from '../reminders/notifications';

/** Android can report the status "denied" and still show a prompt, so only `canAskAgain` marks a refusal as final. */
export function toPermissionStatus({
  granted,
  canAskAgain,
}: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
