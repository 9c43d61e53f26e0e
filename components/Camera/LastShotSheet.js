import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { getProject } from '../../tools/database/projects';
import { getProjectTitle } from '../../tools/domain/projectDisplay';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../tools/hooks/useTranslation';
import CaptionCard from '../Capture/CaptionCard';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Icon from '../Common/Icon';
import OverlayPill from '../Common/OverlayPill';
import Sheet from '../Common/Sheet';
import Touchable from '../Common/Touchable';
import CaptureImage from '../Grid/CaptureImage';
import RecordRow from '../Voice/RecordRow';
import { useVoiceRecorder } from '../Voice/useVoiceRecorder';

const PICTURE_HEIGHT_FRACTION = 0.28;

// The recorder unmounts with the sheet's content, so closing the sheet saves a running recording.
const LastShotCaptions = ({ capture }) => {
  const recorder = useVoiceRecorder(capture.id);

  return (
    <CaptionCard capture={capture} isRecording={recorder.isRecording}>
      <RecordRow recorder={recorder} />
    </CaptionCard>
  );
};

const LastShotSheet = ({ isVisible, capture, onMove, onClose }) => {
  const navigation = useNavigation();
  const { t, formatShortSiteDateTime } = useTranslation();
  const pictureHeight = PICTURE_HEIGHT_FRACTION * useWindowDimensions().height;
  const { projectId } = capture;
  const { data: project } = useDatabaseQuery(getProject, { projectId });
  const details = [
    project && getProjectTitle(project),
    formatShortSiteDateTime(capture.takenAt),
    capture.area,
    capture.stage && t(`grid.stages.${capture.stage}`),
    capture.isInternal && t('camera.teamOnly'),
  ];

  const openCapture = () => {
    onClose();
    navigation.navigate('Capture', { captureId: capture.id, projectId });
  };

  const openProject = () => {
    onClose();
    navigation.navigate('Project', { projectId }, { pop: true });
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={t('camera.lastShot.label')}
      subtitle={details.filter(Boolean).join(' · ')}
      onClose={onClose}
    >
      <Touchable onPress={openCapture}>
        <CaptureImage
          capture={capture}
          variant="preview"
          style={[styles.picture, { height: pictureHeight }]}
        >
          <OverlayPill style={styles.hint}>
            <Icon name="expand" size={16} />
            <AppText variant="label">{t('camera.lastShot.open')}</AppText>
          </OverlayPill>
        </CaptureImage>
      </Touchable>
      <LastShotCaptions capture={capture} />
      <View style={styles.actions}>
        <Button
          variant="outline"
          isCompact
          label={t('capture.actions.openProject')}
          onPress={openProject}
          style={styles.action}
        />
        <Button
          variant="outline"
          isCompact
          label={t('selection.actions.move')}
          onPress={onMove}
          style={styles.action}
        />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  picture: { borderRadius: radius.md },
  hint: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    minHeight: 34,
    paddingHorizontal: spacing.md,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});

export default LastShotSheet;
