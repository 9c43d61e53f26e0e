import { useEffect, useState } from 'react';

import { useServices } from './useRuntime';

/**
 * Requests a permission on mount, and returns its status, or null until it is known. The status is
 * read again when the user returns from the system settings.
 */
export const useDevicePermission = (name) => {
  const { appState, permissions } = useServices();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    permissions.requestPermission(name).then(setStatus);
    return appState.subscribe((isForeground) => {
      if (isForeground) permissions.getStatus(name).then(setStatus);
    });
  }, [appState, name, permissions]);

  return status;
};
