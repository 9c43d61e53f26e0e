import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { getProjectTitle } from '../../tools/domain/projectDisplay';
import { useTranslation } from '../../tools/hooks/useTranslation';
import IconButton from '../Common/IconButton';
import ListRow from '../Common/ListRow';
import ProgressBar from '../Common/ProgressBar';
import { useDownloadStatus, useKeepOffline } from './useKeepOffline';

const KeptProjectRow = ({ project, isStorageLow }) => {
  const { t, formatBytes } = useTranslation();
  const downloadStatus = useDownloadStatus();
  const { stopKeepingOffline } = useKeepOffline(project.id);
  const title = getProjectTitle(project);
  const isComplete = project.heldCount === project.fileCount;
  const pendingStatus = isStorageLow ? 'paused' : downloadStatus;
  const statusText = t(`storage.kept.statuses.${isComplete ? 'complete' : pendingStatus}`);

  return (
    <ListRow
      icon={isComplete ? 'checkmark-circle' : 'cloud-download-outline'}
      iconColor={isComplete ? 'success' : 'accent'}
      title={title}
      subtitle={`${statusText} · ${formatBytes(project.sizeBytes)}`}
      trailing={
        <IconButton
          icon="close"
          color="muted"
          label={t('storage.kept.stopFor', { project: title })}
          onPress={stopKeepingOffline}
        />
      }
      style={styles.row}
    >
      {!isComplete && (
        <ProgressBar progress={project.heldCount / project.fileCount} style={styles.progress} />
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  progress: { marginTop: spacing.sm },
});

export default KeptProjectRow;
