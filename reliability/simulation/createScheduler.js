import { setImmediate as flushMicrotasks } from 'node:timers/promises';

/**
 * Runs all of the phones' I/O one task at a time, so that a seed decides its order. File tasks run
 * in the order of their calls. Network tasks wait, across steps too, until a step picks them.
 */
export const createScheduler = () => {
  const fileTasks = [];
  const networkTasks = [];

  const enqueueTask = (tasks, runTask) =>
    new Promise((resolve, reject) => tasks.push(() => runTask().then(resolve, reject)));

  /** Resolves when every phone is idle or waits for the network. */
  const runFileTasks = async () => {
    await flushMicrotasks();
    while (fileTasks.length > 0) {
      await fileTasks.shift()();
      await flushMicrotasks();
    }
  };

  const runNetworkTask = async (choice) => {
    if (networkTasks.length === 0) return;
    const [runTask] = networkTasks.splice(choice % networkTasks.length, 1);
    await runTask();
    await runFileTasks();
  };

  return {
    enqueueFileTask: (runTask) => enqueueTask(fileTasks, runTask),
    enqueueNetworkTask: (runTask) => enqueueTask(networkTasks, runTask),
    runFileTasks,
    runNetworkTask,
    runAllTasks: async () => {
      await runFileTasks();
      while (networkTasks.length > 0) await runNetworkTask(0);
    },
  };
};
