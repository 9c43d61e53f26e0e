import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { postExportRetry, requestExportDeletion } from '../../tools/api/exports';
import { isJobRunning } from '../../tools/domain/fileJobs';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import ConfirmSheet from '../Common/ConfirmSheet';
import IconButton from '../Common/IconButton';
import ListRow from '../Common/ListRow';
import JobFailure from '../FileJobs/JobFailure';
import JobProgress from '../FileJobs/JobProgress';
import { useRefreshJobs } from '../FileJobs/useJobQuery';
import ExportDownload from './ExportDownload';
import ExportNotices from './ExportNotices';

const ExportCard = ({ exportJob, hasMainAction = false }) => {
  const { id: exportId, state } = exportJob;
  const { t, formatBytes, formatDateTime } = useTranslation();
  const { client } = useSession();
  const refreshJobs = useRefreshJobs();
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);

  const isReady = state === 'ready';

  const handleDelete = async () => {
    await requestExportDeletion(client, exportId);
    await refreshJobs();
  };

  return (
    <Card>
      <ListRow
        isStrong
        title={exportJob.projectTitle ?? t('exports.allProjects')}
        subtitle={formatDateTime(exportJob.createdAt)}
        trailing={
          <IconButton
            icon="trash-outline"
            color="muted"
            label={t('exports.delete.action')}
            onPress={() => setIsDeleteVisible(true)}
          />
        }
        style={styles.header}
      >
        {isReady && (
          <AppText variant="detail">
            {t('common.photoCount', { count: exportJob.captureCount })}
            {` · ${formatBytes(exportJob.sizeBytes)}`}
          </AppText>
        )}
        {exportJob.withInternal && (
          <AppText variant="detail" color="warning">
            {t('exports.internal.badge')}
          </AppText>
        )}
      </ListRow>
      <View style={styles.body}>
        {isJobRunning(exportJob) && (
          <>
            <JobProgress label={t(`exports.states.${state}`)} progress={exportJob.progress} />
            <AppText variant="detail">{t('exports.runningHint')}</AppText>
          </>
        )}
        {state === 'failed' && (
          <JobFailure
            job={exportJob}
            area="exports"
            onRetry={() => postExportRetry(client, exportId)}
          />
        )}
        {isReady && (
          <>
            <ExportDownload exportJob={exportJob} isMainAction={hasMainAction} />
            <ExportNotices exportJob={exportJob} />
          </>
        )}
      </View>
      <ConfirmSheet
        isVisible={isDeleteVisible}
        title={t('exports.delete.title')}
        message={t('exports.delete.message')}
        confirmLabel={t('exports.delete.action')}
        needsNetwork
        errorArea="exports"
        onConfirm={handleDelete}
        onClose={() => setIsDeleteVisible(false)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingRight: spacing.xs },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

export default ExportCard;
