import { useEffect, useRef } from 'react';

import { updateCapture } from '../../tools/actions/editCaptures';
import { getLocationFields } from '../../tools/domain/captureLocation';
import { useSession } from '../../tools/hooks/useSession';

/** Returns a function that registers a capture without a location, for the next fix to fill in. */
export const useLateLocation = (position) => {
  const session = useSession();
  const unlocatedCapturesRef = useRef([]);

  useEffect(() => {
    if (!position) return;
    for (const { captureId, takenAtMs } of unlocatedCapturesRef.current.splice(0)) {
      const fields = getLocationFields(position, takenAtMs);
      if (fields) {
        updateCapture(session, { captureId, fields }).catch(
          session.services.crashReporter.recordError,
        );
      }
    }
  }, [position, session]);

  return (capture) => unlocatedCapturesRef.current.push(capture);
};
