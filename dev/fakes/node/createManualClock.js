/** A clock that moves only through `controls`. */
export const createManualClock = () => {
  let nowMs = Date.now();
  // Timers follow elapsed time, as on a phone, so setting the date does not fire them.
  let elapsedMs = 0;
  let utcOffsetMinutes = 0;
  const timers = new Set();

  const moveTo = (nextElapsedMs) => {
    nowMs += nextElapsedMs - elapsedMs;
    elapsedMs = nextElapsedMs;
  };

  const findDueTimer = (endMs) =>
    [...timers].filter(({ dueMs }) => dueMs <= endMs).sort((a, b) => a.dueMs - b.dueMs)[0];

  return {
    clock: {
      getNowMs: () => nowMs,
      getUtcOffsetMinutes: () => utcOffsetMinutes,
      scheduleCallback: (callback, delayMs) => {
        const timer = { callback, dueMs: elapsedMs + Math.max(delayMs, 0) };
        timers.add(timer);
        return () => {
          timers.delete(timer);
        };
      },
    },
    controls: {
      advanceClock: (durationMs) => {
        const endMs = elapsedMs + durationMs;
        for (let timer = findDueTimer(endMs); timer; timer = findDueTimer(endMs)) {
          timers.delete(timer);
          moveTo(timer.dueMs);
          timer.callback();
        }
        moveTo(endMs);
      },
      setNowMs: (value) => {
        nowMs = value;
      },
      setUtcOffsetMinutes: (value) => {
        utcOffsetMinutes = value;
      },
    },
  };
};
