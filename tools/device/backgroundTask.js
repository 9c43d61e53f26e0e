import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'background-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call at module scope: the system can start the bundle for the task without mounting the app. */
export const registerBackgroundTask = ({ runTask, onError }) => {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      onError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(onError);
};
