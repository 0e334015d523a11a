import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { getPreferenceStore } from '../preferences';
import { reportError } from '../reportError';
import type { Services } from '../services';
import { getSessionManager } from '../session/sessionManager';

const TASK_NAME = 'mudroom-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call at module scope in the entry file: the system runs the task without mounting any component. */
export function registerBackgroundSync(services: Services): void {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await getPreferenceStore(services).refresh();
      const sessionManager = getSessionManager(services);
      await sessionManager.restore();
      await sessionManager.getSignedInState()?.household?.syncOnce();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      reportError(error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
  BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(reportError);
}
