import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import OverlayPill from '../Common/OverlayPill';
import RecordingTimer from '../Common/RecordingTimer';
import MicrophoneButton from '../Voice/MicrophoneButton';
import VoiceRecordingBar from '../Voice/VoiceRecordingBar';
import { CONTROL_COLUMN_STYLE } from './controlColumnStyle';
import LabelChips from './LabelChips';
import LastShotButton from './LastShotButton';
import ModeSwitch from './ModeSwitch';
import ShutterButton from './ShutterButton';
import { MAX_VIDEO_DURATION_S } from './useCameraDevice';

const ShutterControls = ({ camera, isPhotoOnly, hasLabelPickers, onMissingProject }) => {
  const { t, formatDuration } = useTranslation();
  const { device, shutter, settings, suggestion, voiceRecorder, lastCapture } = camera;
  const { projectId, isLoading } = suggestion;
  const isCapturing = shutter.pendingCount > 0;
  const isVideoBlocked =
    settings.kind === 'video' && !device.isRecording && (isCapturing || voiceRecorder.isRecording);

  const renderOptions = () => {
    if (voiceRecorder.isRecording) {
      return (
        <OverlayPill style={styles.status}>
          <VoiceRecordingBar recorder={voiceRecorder} />
        </OverlayPill>
      );
    }
    if (device.isRecording) {
      return (
        <OverlayPill style={[styles.status, styles.timer]}>
          <RecordingTimer startedAtMs={device.recordingStartedAtMs} />
          <AppText variant="subtitle">
            {t('camera.videoLimit', { duration: formatDuration(MAX_VIDEO_DURATION_S) })}
          </AppText>
        </OverlayPill>
      );
    }
    return (
      <>
        {projectId && (
          <LabelChips
            projectId={projectId}
            labels={camera.labels}
            hasPickers={hasLabelPickers}
            onChange={camera.changeLabels}
          />
        )}
        {!isPhotoOnly && (
          <ModeSwitch value={settings.kind} isLocked={isCapturing} onChange={settings.setKind} />
        )}
      </>
    );
  };

  return (
    <View style={styles.container}>
      <View style={[styles.options, !isPhotoOnly && styles.twoOptionRows]}>{renderOptions()}</View>
      <View style={styles.buttons}>
        <LastShotButton
          capture={lastCapture}
          isDisabled={device.isRecording || voiceRecorder.isRecording}
        />
        <ShutterButton
          kind={settings.kind}
          isRecording={device.isRecording}
          isDisabled={!device.isReady || (isLoading && !projectId) || isVideoBlocked}
          onPress={projectId || device.isRecording ? shutter.pressShutter : onMissingProject}
        />
        <MicrophoneButton recorder={voiceRecorder} isDisabled={!lastCapture || isCapturing} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { ...CONTROL_COLUMN_STYLE, gap: spacing.xs },
  // A fixed height keeps the tool rail still when a recording replaces the options.
  options: { minHeight: 72, justifyContent: 'flex-end' },
  twoOptionRows: { minHeight: 98 },
  status: { marginBottom: spacing.sm },
  timer: { alignSelf: 'center' },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
});

export default ShutterControls;
