import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET, spacing } from '../../constants/theme';
import { getProjectSubtitle, getProjectTitle } from '../../tools/domain/projectDisplay';
import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import IconButton from '../Common/IconButton';
import CaptureImage from '../Grid/CaptureImage';
import PhotoBadge from '../Grid/PhotoBadge';
import { useProjectStats } from './useProjectStats';

/** The project that the user is standing at, with a shortcut to its camera. */
const NearbyProjectCard = ({ project, onPress }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const canCapture = usePermission('capture');
  const stats = useProjectStats(project);

  return (
    <View>
      <Card onPress={() => onPress(project)}>
        <CaptureImage
          capture={project.cover}
          variant="preview"
          icon="home-outline"
          style={styles.cover}
        >
          <PhotoBadge icon="navigate" label={t('projects.youAreHere')} style={styles.badge} />
        </CaptureImage>
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={2}>
            {getProjectTitle(project)}
          </AppText>
          <AppText variant="detail" numberOfLines={2}>
            {[getProjectSubtitle(project), stats].filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </Card>
      {canCapture && (
        <IconButton
          icon="camera"
          variant="filled"
          label={t('projects.takePhoto')}
          onPress={() => navigation.navigate('ProjectCamera', { projectId: project.id })}
          style={styles.cameraButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 2.1, maxHeight: 240 },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  texts: { gap: 2, padding: spacing.lg - 2, paddingRight: TOUCH_TARGET + spacing.xl },
  cameraButton: { position: 'absolute', right: spacing.lg - 2, bottom: spacing.md },
});

export default NearbyProjectCard;
