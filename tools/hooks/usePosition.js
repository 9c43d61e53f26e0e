import { useEffect, useState } from 'react';

import { MAX_FIX_AGE_MS } from '../domain/captureLocation';
import { useServices } from './useRuntime';

/**
 * Watches the GPS while isEnabled, and returns the latest fix of the last 2 minutes, or null. It
 * never asks for the location permission.
 */
export const usePosition = (isEnabled) => {
  const { clock, location, permissions } = useServices();
  const [position, setPosition] = useState(null);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const watching = permissions
      .getStatus('location')
      .then((status) => (status === 'granted' ? location.watchPosition(setPosition) : null));
    return () => watching.then((stopWatching) => stopWatching?.());
  }, [isEnabled, location, permissions]);

  useEffect(
    () => (position ? clock.scheduleCallback(() => setPosition(null), MAX_FIX_AGE_MS) : undefined),
    [clock, position],
  );

  // The timer does not run while the app is suspended.
  return position && clock.getNowMs() - position.timestampMs <= MAX_FIX_AGE_MS ? position : null;
};
