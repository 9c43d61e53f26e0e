import { useState } from 'react';
import { View } from 'react-native';

import { radius } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';
import CaptureImage from '../Grid/CaptureImage';
import LastShotSheet from './LastShotSheet';

const THUMBNAIL_SIZE = 58;
const BADGE_SIZE = 22;

const LastShotButton = ({ capture, isDisabled }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (!capture) return <View style={styles.slot} />;
  const hasCaption = Boolean(capture.caption) || capture.voiceCaptions.length > 0;

  return (
    <>
      <Touchable
        aria-label={hasCaption ? t('camera.lastShot.captionedLabel') : t('camera.lastShot.label')}
        isDisabled={isDisabled}
        onPress={() => setIsSheetVisible(true)}
      >
        <CaptureImage capture={capture} style={[styles.slot, styles.thumbnail]} />
        {hasCaption && (
          <View style={styles.badge}>
            <Icon name="chatbubble-ellipses" size={13} color="onPrimary" />
          </View>
        )}
      </Touchable>
      <LastShotSheet
        isVisible={isSheetVisible}
        capture={capture}
        onClose={() => setIsSheetVisible(false)}
      />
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
