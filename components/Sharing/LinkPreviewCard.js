import { StyleSheet, View } from 'react-native';

import { listCapturesByIds } from '../../tools/database/captures';
import { getProject } from '../../tools/database/projects';
import { getProjectTitle } from '../../tools/domain/projectDisplay';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Card from '../Common/Card';
import ListRow from '../Common/ListRow';
import CaptureImage from '../Grid/CaptureImage';
import LinkStateChip from './LinkStateChip';

const LinkPreviewCard = ({ link }) => {
  const { t } = useTranslation();
  const { data: project } = useDatabaseQuery(getProject, { projectId: link.projectId });
  const { data: captures } = useDatabaseQuery(listCapturesByIds, {
    captureIds: link.previewCaptureIds,
  });
  const details = [
    project && getProjectTitle(project),
    t('common.photoCount', { count: link.captureCount }),
  ];

  return (
    <Card>
      {link.previewCaptureIds.length > 0 && (
        <View style={styles.thumbnails}>
          {link.previewCaptureIds.map((captureId) => (
            <CaptureImage
              key={captureId}
              capture={captures?.find(({ id }) => id === captureId)}
              variant={link.captureCount === 1 ? 'preview' : 'thumbnail'}
              style={styles.thumbnail}
            />
          ))}
        </View>
      )}
      <ListRow
        isStrong
        title={link.label || t('sharing.title')}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={link.state && <LinkStateChip state={link.state} />}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  thumbnails: { aspectRatio: 3, flexDirection: 'row', gap: 2 },
  thumbnail: { flex: 1 },
});

export default LinkPreviewCard;
