import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import AppText from '../../Common/AppText';
import MicrophoneButton from '../../Voice/MicrophoneButton';
import { useVoiceRecorder } from '../../Voice/useVoiceRecorder';
import VoiceRecordingBar from '../../Voice/VoiceRecordingBar';

const RecordRow = ({ captureId }) => {
  const { t } = useTranslation();
  const recorder = useVoiceRecorder(captureId);

  return (
    <View style={styles.row}>
      {recorder.isRecording ? (
        <VoiceRecordingBar recorder={recorder} />
      ) : (
        <AppText variant="subtitle" color="muted" style={styles.hint}>
          {t('capture.caption.recordHint')}
        </AppText>
      )}
      <MicrophoneButton recorder={recorder} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  hint: { flex: 1 },
});

export default RecordRow;
