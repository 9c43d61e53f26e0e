import { useState } from 'react';

import { getCapture, listCaptures } from '../../tools/database/captures';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useDevicePermission } from '../../tools/hooks/useDevicePermission';
import { useIsScreenActive } from '../../tools/hooks/useIsScreenActive';
import { usePosition } from '../../tools/hooks/usePosition';
import { useSession } from '../../tools/hooks/useSession';
import { useVoiceRecorder } from '../Voice/useVoiceRecorder';
import { useCameraDevice } from './useCameraDevice';
import { useCaptureLabels } from './useCaptureLabels';
import { useDeferredExit } from './useDeferredExit';
import { useProjectSuggestion } from './useProjectSuggestion';
import { useShutter } from './useShutter';
import { useViewfinderSettings } from './useViewfinderSettings';

// This camera's own last shot stays in reach after a change of project, so that it can be moved.
const getLastCapture = async (database, { captureId, ...params }) => {
  const capture = captureId && (await getCapture(database, { teamId: params.teamId, captureId }));
  if (capture || !params.projectId) return capture;
  const [latestCapture] = await listCaptures(database, { ...params, limit: 1 });
  return latestCapture;
};

const useCameraPermissions = (kind) => {
  const camera = useDevicePermission('camera');
  // The system shows one prompt at a time.
  const location = useDevicePermission('location', { isNeeded: camera === 'granted' });
  const microphone = useDevicePermission('microphone', { isNeeded: kind === 'video' });
  return { camera, location, microphone };
};

/** All the state of CaptureCamera. */
export const useCamera = ({ projectId: fixedProjectId, captureFields, ...shotCallbacks }) => {
  const { userId } = useSession();
  const isScreenActive = useIsScreenActive();
  const [hasMountError, setHasMountError] = useState(false);
  const settings = useViewfinderSettings();
  const permissions = useCameraPermissions(settings.kind);
  const position = usePosition(isScreenActive && permissions.location === 'granted');
  const suggestion = useProjectSuggestion({ position, fixedProjectId });
  const { projectId } = suggestion;
  const { labels, changeLabels } = useCaptureLabels(projectId);
  const device = useCameraDevice({ isScreenActive });
  const shutter = useShutter({
    device,
    kind: settings.kind,
    position,
    fields: { projectId, ...labels, ...captureFields },
    ...shotCallbacks,
  });
  const { data: lastCapture } = useDatabaseQuery(getLastCapture, {
    captureId: shutter.lastCaptureId,
    projectId,
    authorId: userId,
  });
  const voiceRecorder = useVoiceRecorder(lastCapture?.id);

  // Unmounting the camera would reject a shot that it has not delivered yet. Only a camera with a
  // fixed project is a stack screen that going back can remove.
  const isCapturing = shutter.pendingCount > 0;
  useDeferredExit(isCapturing && Boolean(fixedProjectId), device.stopRecording);

  return {
    isRunning:
      permissions.camera === 'granted' && !hasMountError && (isScreenActive || isCapturing),
    hasMountError,
    setHasMountError,
    settings,
    permissions,
    position,
    suggestion,
    labels,
    changeLabels,
    device,
    shutter,
    lastCapture,
    voiceRecorder,
  };
};
