import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radius } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Touchable from '../Common/Touchable';

const RING_SIZE = 86;
const DISC_SIZE = 70;
const STOP_SCALE = 0.48;
const STOP_BORDER_RADIUS = 14;
const TIMING = { duration: 160 };

const ShutterButton = ({ kind, isRecording, ...touchableProps }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const videoLabel = isRecording ? t('camera.stopVideo') : t('camera.startVideo');

  const discStyle = useAnimatedStyle(() => ({
    borderRadius: withTiming(isRecording ? STOP_BORDER_RADIUS : DISC_SIZE / 2, TIMING),
    transform: [{ scale: withTiming(isRecording ? STOP_SCALE : 1, TIMING) }],
  }));

  return (
    <Touchable
      aria-label={kind === 'photo' ? t('camera.takePhoto') : videoLabel}
      style={styles.ring}
      {...touchableProps}
    >
      <Animated.View style={[styles.disc, kind === 'video' && styles.videoDisc, discStyle]} />
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.onOverlay,
    borderRadius: radius.pill,
    borderWidth: 4,
  },
  disc: { width: DISC_SIZE, height: DISC_SIZE, backgroundColor: colors.onOverlay },
  videoDisc: { backgroundColor: colors.danger },
}));

export default ShutterButton;
