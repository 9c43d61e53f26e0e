export const clock = {
  getNowMs: () => Date.now(),
  // getTimezoneOffset is positive west of UTC. Subtracting from 0 avoids -0 at UTC.
  getUtcOffsetMinutes: (timestampMs = Date.now()) => 0 - new Date(timestampMs).getTimezoneOffset(),
  scheduleCallback: (callback, delayMs) => {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
