import { StyleSheet, View } from 'react-native';

import { darkTheme, spacing } from '../../constants/theme';
import { ThemeContext } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import PhotoBadge from './PhotoBadge';

/** Marks a thumbnail as a video, voice-captioned, team-only or unsent. */
const CaptureBadges = ({ capture }) => {
  const { formatDuration } = useTranslation();

  return (
    <ThemeContext value={darkTheme}>
      <View style={styles.row}>
        {capture.kind === 'video' && (
          <PhotoBadge icon="play" label={capture.durationS && formatDuration(capture.durationS)} />
        )}
        {capture.voiceCaptions?.length > 0 && <PhotoBadge icon="mic" />}
        {capture.isInternal && <PhotoBadge icon="lock-closed" />}
        {capture.isUnsent && (
          <PhotoBadge icon="time-outline" iconColor="warning" style={styles.unsent} />
        )}
      </View>
    </ThemeContext>
  );
};

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    left: 6,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.xs,
  },
  unsent: { marginLeft: 'auto' },
});

export default CaptureBadges;
