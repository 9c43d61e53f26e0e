import { useServices } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';
import CameraMessage from './CameraMessage';

const CameraDeniedMessage = (messageProps) => {
  const { permissions } = useServices();
  const { t } = useTranslation();

  return (
    <CameraMessage
      icon="camera-outline"
      title={t('camera.denied.title')}
      message={t('camera.denied.message')}
      actionLabel={t('camera.openSettings')}
      onAction={permissions.openSystemSettings}
      {...messageProps}
    />
  );
};

export default CameraDeniedMessage;
