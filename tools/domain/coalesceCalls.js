/**
 * Wraps an async task so that it never overlaps itself. Calls made during a run cause one more
 * run, and every call resolves after a run that started later than the call.
 */
export const coalesceCalls = (runTask) => {
  let activeRun = null;
  let isRunRequested = false;

  const runWhileRequested = async () => {
    try {
      while (isRunRequested) {
        isRunRequested = false;
        await runTask();
      }
    } finally {
      activeRun = null;
    }
  };

  return () => {
    isRunRequested = true;
    activeRun ??= Promise.resolve().then(runWhileRequested);
    return activeRun;
  };
};
