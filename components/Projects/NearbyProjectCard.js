import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET, darkTheme, spacing } from '../../constants/theme';
import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Card from '../Common/Card';
import IconButton from '../Common/IconButton';
import CaptureImage from '../Grid/CaptureImage';
import PhotoBadge from '../Grid/PhotoBadge';
import ProjectSummary from './ProjectSummary';

/** The project that the user is standing at, with a shortcut to its camera. */
const NearbyProjectCard = ({ project, onPress }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const canCapture = usePermission('capture');

  return (
    <View>
      <Card onPress={() => onPress(project)}>
        <CaptureImage
          capture={project.cover}
          variant="preview"
          icon="home-outline"
          style={styles.cover}
        >
          <PhotoBadge
            icon="navigate"
            iconColor={darkTheme.colors.success}
            label={t('projects.youAreHere')}
            style={styles.badge}
          />
        </CaptureImage>
        <ProjectSummary project={project} titleVariant="heading" style={styles.summary} />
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
  summary: { padding: spacing.md, paddingRight: TOUCH_TARGET + spacing.xl },
  cameraButton: { position: 'absolute', right: spacing.md, bottom: spacing.lg + 2 },
});

export default NearbyProjectCard;
