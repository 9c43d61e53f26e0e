import { useState } from 'react';
import { Platform } from 'react-native';

import { saveCapture } from '../../tools/actions/saveCapture';
import { getLocationFields } from '../../tools/domain/captureLocation';
import { useSession } from '../../tools/hooks/useSession';
import { useLateLocation } from './useLateLocation';

const FILE_EXTENSIONS = { photo: 'jpg', video: Platform.OS === 'ios' ? 'mov' : 'mp4' };

/** Saves one capture with `fields` for each press. pendingCount counts those not yet on disk. */
export const useShutter = ({ device, kind, position, fields, onStart, onSaved, onFailed }) => {
  const session = useSession();
  const { clock, haptics } = session.services;
  const requestLateLocation = useLateLocation(position);
  const [pendingCount, setPendingCount] = useState(0);
  const [lastCaptureId, setLastCaptureId] = useState(null);
  const [failedKind, setFailedKind] = useState(null);

  const startCapture = async () => {
    const takenAtMs = clock.getNowMs();
    const locationFields = getLocationFields(position, takenAtMs);
    const shotFields = { ...fields, ...onStart?.() };
    const handleSaved = (captureId) => {
      setPendingCount((count) => count - 1);
      setLastCaptureId(captureId);
      session.stores.settings.setState({ lastShotAtMs: takenAtMs });
      if (!locationFields) requestLateLocation({ captureId, takenAtMs });
      onSaved?.(captureId);
    };

    setPendingCount((count) => count + 1);
    try {
      await saveCapture(session, {
        ...shotFields,
        ...locationFields,
        kind,
        extension: FILE_EXTENSIONS[kind],
        createFile: kind === 'photo' ? device.takePhoto : device.recordVideo,
        onSaved: handleSaved,
      });
    } catch {
      setPendingCount((count) => count - 1);
      setFailedKind(kind);
      haptics.playError();
      onFailed?.(shotFields);
    }
  };

  const pressShutter = () => {
    haptics.playImpact();
    if (device.isRecording) device.stopRecording();
    else startCapture();
  };

  return {
    pendingCount,
    lastCaptureId,
    failedKind,
    pressShutter,
    clearFailure: () => setFailedKind(null),
  };
};
