import { useEffect, useState } from 'react';

import { isAccuratePosition, NEARBY_RADIUS_M } from '../../tools/domain/distance';
import { getDistanceFromPosition } from '../../tools/domain/projectSuggestion';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';

// A 5-minute video takes about 650 MB.
const LOW_STORAGE_BYTES = 750_000_000;

const useDeviceNotices = (camera) => {
  const { crashReporter, files, permissions } = useSession().services;
  const { t, formatBytes } = useTranslation();
  const [freeBytes, setFreeBytes] = useState(Infinity);
  const { shutter, isRunning } = camera;
  const isIdle = isRunning && shutter.pendingCount === 0;
  const settingsAction = {
    actionLabel: t('camera.notices.allow'),
    onAction: permissions.openSystemSettings,
  };

  useEffect(() => {
    if (isIdle) files.getFreeBytes().then(setFreeBytes, crashReporter.recordError);
  }, [crashReporter, files, isIdle]);

  return {
    saveFailure: shutter.failedKind && {
      tone: 'danger',
      icon: 'alert-circle',
      message: t(`camera.notices.${shutter.failedKind}Failed`),
      onDismiss: shutter.clearFailure,
    },
    mountError: camera.hasMountError && {
      tone: 'danger',
      icon: 'alert-circle',
      message: t('camera.notices.mountError'),
      actionLabel: t('common.retry'),
      onAction: () => camera.setHasMountError(false),
      onDismiss: null,
    },
    lowStorage: freeBytes < LOW_STORAGE_BYTES && {
      icon: 'server-outline',
      message: t('camera.notices.lowStorage', { size: formatBytes(freeBytes) }),
    },
    microphoneDenied: camera.settings.kind === 'video' &&
      camera.permissions.microphone === 'denied' && {
        icon: 'mic-off-outline',
        message: t('camera.notices.microphoneDenied'),
        ...settingsAction,
      },
    locationDenied: camera.permissions.location === 'denied' && {
      icon: 'location-outline',
      message: t('camera.notices.locationDenied'),
      ...settingsAction,
    },
  };
};

const useProjectNotices = ({ suggestion, position }, onOpenPicker) => {
  const { t, formatDistance } = useTranslation();
  const { project, previousProject, isFixed, chooseProject } = suggestion;

  if (!project) return {};
  const distanceM = isAccuratePosition(position)
    ? getDistanceFromPosition(project, position)
    : null;

  return {
    projectSwitched: previousProject && {
      icon: 'swap-horizontal',
      message: t('camera.notices.switched'),
      actionLabel: t('common.undo'),
      onAction: () => chooseProject(previousProject.id),
    },
    farAway: distanceM > NEARBY_RADIUS_M && {
      icon: 'navigate-outline',
      message: t('camera.notices.farAway', { distance: formatDistance(distanceM) }),
      actionLabel: !isFixed && t('camera.notices.changeProject'),
      onAction: onOpenPicker,
    },
  };
};

/** Lists the notices that apply and were not dismissed for this project, most urgent first. */
export const useCameraNotices = (camera, onOpenPicker) => {
  const [dismissedIds, setDismissedIds] = useState([]);
  const { saveFailure, mountError, ...deviceWarnings } = useDeviceNotices(camera);
  const projectNotices = useProjectNotices(camera, onOpenPicker);

  return Object.entries({ saveFailure, mountError, ...projectNotices, ...deviceWarnings })
    .filter(([, notice]) => notice)
    .map(([name, notice]) => {
      const id = `${name}/${camera.suggestion.project?.id}`;
      return { id, onDismiss: () => setDismissedIds([...dismissedIds, id]), ...notice };
    })
    .filter(({ id }) => !dismissedIds.includes(id));
};
