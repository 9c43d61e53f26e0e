import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import MicrophoneButton from './MicrophoneButton';
import VoiceRecordingBar from './VoiceRecordingBar';

const RecordRow = ({ recorder }) => {
  const { t } = useTranslation();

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
