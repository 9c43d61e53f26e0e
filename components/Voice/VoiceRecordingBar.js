import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import IconButton from '../Common/IconButton';
import RecordingTimer from '../Common/RecordingTimer';

const BAR_WIDTH = 3;
const MAX_BAR_HEIGHT = 30;

const LevelMeter = ({ levelStore }) => {
  const { colors } = useTheme();
  const { levels } = useStore(levelStore);

  return (
    <View aria-hidden style={styles.meter}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[styles.bar, { height: level * MAX_BAR_HEIGHT, backgroundColor: colors.text }]}
        />
      ))}
    </View>
  );
};

/** Timer, level meter and hint for a useVoiceRecorder result. It has no background of its own. */
const VoiceRecordingBar = ({ recorder }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <RecordingTimer startedAtMs={recorder.startedAtMs} />
      <LevelMeter levelStore={recorder.levelStore} />
      {recorder.isHeld ? (
        <AppText variant="label" color="body" style={styles.hint}>
          {t('camera.voice.releaseToSave')}
        </AppText>
      ) : (
        <IconButton
          icon="trash-outline"
          label={t('camera.voice.discard')}
          onPress={recorder.discardRecording}
          style={styles.discard}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  meter: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: BAR_WIDTH,
    overflow: 'hidden',
  },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: radius.pill },
  hint: { flexShrink: 1, maxWidth: '60%', textAlign: 'right' },
  discard: { marginHorizontal: -spacing.sm },
});

export default VoiceRecordingBar;
