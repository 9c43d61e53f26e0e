import { useState } from 'react';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getProjectTitle } from '../../tools/domain/projectDisplay';
import { usePermission } from '../../tools/hooks/usePermission';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import DarkTheme from '../Common/DarkTheme';
import CameraDeniedMessage from './CameraDeniedMessage';
import CameraMessage from './CameraMessage';
import CameraNotices from './CameraNotices';
import CameraOverlay from './CameraOverlay';
import OverlaySlider from './OverlaySlider';
import ProjectChip from './ProjectChip';
import ProjectSheets from './ProjectSheets';
import QueueBadge from './QueueBadge';
import ShutterControls from './ShutterControls';
import TitlePill from './TitlePill';
import ToolRail from './ToolRail';
import { useCamera } from './useCamera';
import Viewfinder from './Viewfinder';

const DEFAULT_BEFORE_OPACITY = 0.4;

const CameraContent = ({
  title,
  subtitle,
  icon,
  beforeCapture,
  isPhotoOnly = false,
  hasQueueBadge = false,
  onClose,
  children,
  ...cameraOptions
}) => {
  const styles = useStyles();
  const { t, getErrorMessage } = useTranslation();
  const camera = useCamera(cameraOptions);
  const [visibleSheet, setVisibleSheet] = useState(null);
  const [beforeOpacity, setBeforeOpacity] = useState(DEFAULT_BEFORE_OPACITY);
  const { suggestion, settings } = camera;
  const { project } = suggestion;
  const openProjectSheet = () => setVisibleSheet(project ? 'picker' : 'address');

  if (camera.permissions.camera === 'denied') return <CameraDeniedMessage onClose={onClose} />;
  if (suggestion.error) {
    return (
      <CameraMessage
        icon="alert-circle-outline"
        iconColor="danger"
        title={t('common.loadFailed')}
        message={getErrorMessage(suggestion.error, 'camera', { hasRetryButton: true })}
        actionLabel={t('common.retry')}
        onAction={suggestion.retry}
        onClose={onClose}
      />
    );
  }
  if (suggestion.isFixed && project === null && camera.shutter.pendingCount === 0) {
    return (
      <CameraMessage
        icon="trash-outline"
        title={t('projects.gone.title')}
        message={t('projects.gone.message')}
        actionLabel={t('common.goBack')}
        onAction={onClose}
        onClose={onClose}
      />
    );
  }

  const projectTitle = project && getProjectTitle(project);
  const header = (
    <>
      {suggestion.isFixed ? (
        <TitlePill
          icon={icon}
          title={title ?? projectTitle}
          subtitle={subtitle ?? (title && projectTitle)}
        />
      ) : (
        <ProjectChip
          suggestion={suggestion}
          disabled={camera.device.isRecording}
          onPress={openProjectSheet}
        />
      )}
      {hasQueueBadge && <QueueBadge />}
    </>
  );

  return (
    <View style={styles.screen}>
      <Viewfinder camera={camera} beforeCapture={beforeCapture} beforeOpacity={beforeOpacity} />
      <CameraOverlay header={header} onClose={onClose}>
        <View style={styles.middle}>
          <CameraNotices camera={camera} onOpenPicker={openProjectSheet} />
          <View style={styles.besideRail}>
            {children}
            {beforeCapture && (
              <OverlaySlider
                label={t('camera.after.opacity')}
                minimumIcon="camera-outline"
                maximumIcon="image"
                value={beforeOpacity}
                onValueChange={setBeforeOpacity}
              />
            )}
            {settings.isZoomOpen && (
              <OverlaySlider
                label={t('camera.zoomLevel')}
                minimumIcon="remove"
                maximumIcon="add"
                value={settings.zoom}
                onValueChange={settings.setZoom}
              />
            )}
          </View>
          <ToolRail settings={settings} />
        </View>
        <ShutterControls
          camera={camera}
          isPhotoOnly={isPhotoOnly}
          hasLabelPickers={!beforeCapture}
          onMissingProject={openProjectSheet}
        />
      </CameraOverlay>
      <ProjectSheets
        visibleSheet={visibleSheet}
        suggestion={suggestion}
        position={camera.position}
        onChangeSheet={setVisibleSheet}
      />
    </View>
  );
};

/**
 * The full-screen camera. With projectId it is locked to that project and shows `title`; otherwise
 * it suggests one. captureFields join each capture, as do the fields that onStart() returns at the
 * shutter's tap. onSaved(captureId) or onFailed(fields) follows.
 */
const CaptureCamera = (props) => {
  const { t } = useTranslation();
  const canCapture = usePermission('capture');

  return (
    <DarkTheme>
      {canCapture ? (
        <CameraContent {...props} />
      ) : (
        <CameraMessage
          icon="eye-outline"
          title={t('camera.viewer.title')}
          message={t('camera.viewer.message')}
          actionLabel={props.onClose && t('common.goBack')}
          onAction={props.onClose}
          onClose={props.onClose}
        />
      )}
    </DarkTheme>
  );
};

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  middle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  besideRail: { flex: 1, maxWidth: 360, gap: spacing.sm },
}));

export default CaptureCamera;
