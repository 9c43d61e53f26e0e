import { useEffect, useState } from 'react';

import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from './useRuntime';

/**
 * Returns the status of the 'camera', 'microphone' or 'location' permission, or null until it is
 * known. An undetermined permission is requested once isNeeded. The status is read again whenever
 * the screen returns to the front, such as from system settings.
 */
export const useDevicePermission = (name, { isNeeded = true } = {}) => {
  const { permissions, crashReporter } = useServices();
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    if (isNeeded && isScreenActive) {
      permissions.getStatus(name).then(setStatus, crashReporter.recordError);
    }
  }, [crashReporter, isNeeded, isScreenActive, name, permissions]);

  useEffect(() => {
    if (status === 'undetermined') {
      permissions.requestPermission(name).then(setStatus, crashReporter.recordError);
    }
  }, [crashReporter, name, permissions, status]);

  return status === 'undetermined' ? null : status;
};
