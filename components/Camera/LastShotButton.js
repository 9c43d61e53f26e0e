import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { radius } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import MoveCaptureSheet from '../Capture/MoveCaptureSheet';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';
import { useSheets } from '../Common/useSheets';
import CaptureImage from '../Grid/CaptureImage';
import LastShotSheet from './LastShotSheet';

const THUMBNAIL_SIZE = 58;
const BADGE_SIZE = 22;
const INITIAL_SCALE = 0.7;
const TIMING = { duration: 180 };

/** Grows to full size when it mounts, which confirms that the shot was saved. */
const Thumbnail = ({ capture }) => {
  const styles = useStyles();
  const scale = useSharedValue(INITIAL_SCALE);

  useEffect(() => {
    scale.set(withTiming(1, TIMING));
  }, [scale]);

  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={scaleStyle}>
      <CaptureImage capture={capture} style={[styles.slot, styles.thumbnail]} />
    </Animated.View>
  );
};

const LastShotButton = ({ capture, isDisabled }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { openSheet, getSheetProps } = useSheets();

  if (!capture) return <View style={styles.slot} />;
  const hasCaption = Boolean(capture.caption) || capture.voiceCaptions.length > 0;

  return (
    <>
      <Touchable
        aria-label={hasCaption ? t('camera.lastShot.captionedLabel') : t('camera.lastShot.label')}
        isDisabled={isDisabled}
        onPress={() => openSheet('details')}
      >
        <Thumbnail key={capture.id} capture={capture} />
        {hasCaption && (
          <View style={styles.badge}>
            <Icon name="chatbubble-ellipses" size={13} color="onPrimary" />
          </View>
        )}
      </Touchable>
      <LastShotSheet
        {...getSheetProps('details')}
        capture={capture}
        onMove={() => openSheet('move')}
      />
      <MoveCaptureSheet {...getSheetProps('move')} capture={capture} />
    </>
  );
};

const useStyles = createThemedStyles((colors) => ({
  slot: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  thumbnail: { borderColor: colors.onOverlay, borderRadius: radius.md, borderWidth: 2 },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
    borderRadius: radius.pill,
  },
}));

export default LastShotButton;
