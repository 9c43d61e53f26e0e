import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import IconButton from '../Common/IconButton';

const BUTTON_SIZE = 58;

/** Starts and saves the recording of a useVoiceRecorder result. */
const MicrophoneButton = ({ recorder, isDisabled }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isRecording, isHeld, buttonProps } = recorder;

  return (
    <IconButton
      variant="overlay"
      icon={isRecording && !isHeld ? 'stop' : 'mic'}
      size={26}
      color={isRecording ? 'onPrimary' : undefined}
      label={isRecording ? t('camera.voice.save') : t('camera.voice.record')}
      isDisabled={isDisabled && !isRecording}
      style={[styles.button, isRecording && styles.recording]}
      {...buttonProps}
    />
  );
};

const useStyles = createThemedStyles((colors) => ({
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE, borderColor: colors.inactive, borderWidth: 1 },
  recording: {
    backgroundColor: colors.danger,
    borderColor: colors.danger,
    boxShadow: `0 0 0 8px ${colors.danger}55`,
  },
}));

export default MicrophoneButton;
