import { useEffect, useState } from 'react';

import { useServices } from './useRuntime';

/** Returns the latest fix while isEnabled, or null. It never asks for the location permission. */
export const usePosition = (isEnabled) => {
  const { location, permissions } = useServices();
  const [position, setPosition] = useState(null);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const watching = permissions
      .getStatus('location')
      .then((status) => (status === 'granted' ? location.watchPosition(setPosition) : null));
    return () => watching.then((stopWatching) => stopWatching?.());
  }, [isEnabled, location, permissions]);

  return position;
};
