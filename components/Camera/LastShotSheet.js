import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import CaptionCard from '../Capture/CaptionCard';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import OverlayPill from '../Common/OverlayPill';
import Sheet from '../Common/Sheet';
import Touchable from '../Common/Touchable';
import CaptureImage from '../Grid/CaptureImage';

const LastShotSheet = ({ isVisible, capture, onClose }) => {
  const navigation = useNavigation();
  const { t, formatSiteDateTime } = useTranslation();
  const details = [
    formatSiteDateTime(capture.takenAt),
    capture.area,
    capture.stage && t(`grid.stages.${capture.stage}`),
    capture.isInternal && t('camera.teamOnly'),
  ];

  const openCapture = () => {
    onClose();
    navigation.navigate('Capture', { captureId: capture.id, projectId: capture.projectId });
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={t('camera.lastShot.label')}
      subtitle={details.filter(Boolean).join(' · ')}
      onClose={onClose}
    >
      <Touchable onPress={openCapture}>
        <CaptureImage capture={capture} variant="preview" style={styles.picture}>
          <OverlayPill style={styles.hint}>
            <Icon name="expand" size={16} />
            <AppText variant="label">{t('camera.lastShot.open')}</AppText>
          </OverlayPill>
        </CaptureImage>
      </Touchable>
      <CaptionCard capture={capture} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  picture: { aspectRatio: 3 / 2, borderRadius: radius.md },
  hint: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    minHeight: 34,
    paddingHorizontal: spacing.md,
  },
});

export default LastShotSheet;
