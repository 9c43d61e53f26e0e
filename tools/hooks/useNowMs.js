import { useEffect, useReducer } from 'react';

import { useServices } from './useRuntime';

/** Returns the current time, and renders the component again every intervalMs. */
export const useNowMs = (intervalMs) => {
  const { clock } = useServices();
  const [tickCount, incrementTickCount] = useReducer((count) => count + 1, 0);

  useEffect(
    () => clock.scheduleCallback(incrementTickCount, intervalMs),
    [clock, intervalMs, tickCount],
  );

  return clock.getNowMs();
};
