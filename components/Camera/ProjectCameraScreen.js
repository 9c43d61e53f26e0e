import { getCapture } from '../../tools/database/captures';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { useCloseScreen } from '../Common/useCloseScreen';
import { useToast } from '../Common/useToast';
import CaptureCamera from './CaptureCamera';

const AfterPhotoCamera = ({ beforeCaptureId, onClose, ...cameraProps }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const { data: beforeCapture } = useDatabaseQuery(getCapture, { captureId: beforeCaptureId });

  const handleSaved = () => {
    showToast({ tone: 'success', message: t('camera.after.saved') });
    onClose();
  };

  return (
    <CaptureCamera
      {...cameraProps}
      icon="layers"
      title={t('camera.after.heading')}
      beforeCapture={beforeCapture}
      captureFields={{ beforeCaptureId, stage: 'after', area: beforeCapture?.area ?? '' }}
      isPhotoOnly
      onSaved={handleSaved}
      onClose={onClose}
    />
  );
};

const ProjectCameraScreen = ({ route }) => {
  const { projectId, beforeCaptureId } = route.params;
  const closeScreen = useCloseScreen();

  return beforeCaptureId ? (
    <AfterPhotoCamera
      projectId={projectId}
      beforeCaptureId={beforeCaptureId}
      onClose={closeScreen}
    />
  ) : (
    <CaptureCamera projectId={projectId} hasQueueBadge onClose={closeScreen} />
  );
};

export default ProjectCameraScreen;
