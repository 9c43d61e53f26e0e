import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from '../../../tools/device/backgroundTask';

jest.mock('expo-background-task');
jest.mock('expo-task-manager');

const runRegisteredTask = async (callbacks) => {
  registerTaskAsync.mockResolvedValue();
  await registerBackgroundTask(callbacks);
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask();
};

it('reports success after the task has run', async () => {
  const runTask = jest.fn();

  const result = await runRegisteredTask({ runTask });

  expect(runTask).toHaveBeenCalledTimes(1);
  expect(result).toBe(BackgroundTaskResult.Success);
});

it('reports failure when the task rejects', async () => {
  const runTask = jest.fn().mockRejectedValue(new Error('Database is locked'));

  expect(await runRegisteredTask({ runTask, onError: jest.fn() })).toBe(
    BackgroundTaskResult.Failed,
  );
});
