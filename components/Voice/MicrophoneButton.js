import { Pressable } from 'react-native';

import { radius } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Icon from '../Common/Icon';

const BUTTON_SIZE = 58;

/** Starts and saves the recording of a useVoiceRecorder result. It grows under the thumb. */
const MicrophoneButton = ({ recorder, isDisabled = false }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isRecording, isHeld, buttonProps } = recorder;
  const isUnavailable = isDisabled && !isRecording;

  return (
    <Pressable
      role="button"
      aria-label={isRecording ? t('camera.voice.save') : t('camera.voice.record')}
      disabled={isUnavailable}
      style={({ pressed }) => [
        styles.button,
        isUnavailable && styles.disabled,
        isRecording && styles.recording,
        pressed && styles.pressed,
      ]}
      {...buttonProps}
    >
      <Icon
        name={isRecording && !isHeld ? 'stop' : 'mic'}
        size={26}
        color={isRecording ? 'onPrimary' : 'onOverlay'}
      />
    </Pressable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.overlay,
    borderColor: colors.inactive,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  disabled: { opacity: 0.5 },
  pressed: { transform: [{ scale: 1.08 }] },
  recording: {
    backgroundColor: colors.danger,
    borderColor: colors.danger,
    boxShadow: `0 0 0 8px ${colors.danger}55`,
  },
}));

export default MicrophoneButton;
