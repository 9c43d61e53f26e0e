import { StyleSheet } from 'react-native';

import { radius } from '../../constants/theme';
import { getExportPreview } from '../../tools/database/fileJobInputs';
import { getProjectTitle } from '../../tools/domain/projectDisplay';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Card from '../Common/Card';
import ErrorBanner from '../Common/ErrorBanner';
import ListRow from '../Common/ListRow';
import SkeletonList from '../Common/SkeletonList';
import SwitchRow from '../Common/SwitchRow';
import ExclusionBanners from '../FileJobs/ExclusionBanners';
import CaptureImage from '../Grid/CaptureImage';
import UnsentCapturesNotice from '../Projects/UnsentCapturesNotice';
import PendingFilesBanner from './PendingFilesBanner';

/** What the next export will hold: one project, or all of them when there is no projectId. */
const ExportOptions = ({ projectId = null, withInternal, onChangeWithInternal }) => {
  const { t } = useTranslation();
  const query = useDatabaseQuery(getExportPreview, { projectId, withInternal });

  if (query.isLoading) return <SkeletonList rowCount={2} />;
  if (query.error) return <ErrorBanner error={query.error} onRetry={query.retry} />;

  const { project, internalCount, pendingCaptures, pendingFiles } = query.data;
  const projectTitle = project ? getProjectTitle(project) : '';

  const getInternalHint = () => {
    if (withInternal) return t('exports.internal.included');
    if (internalCount > 0) return t('exports.internal.excludedCount', { count: internalCount });
    return undefined;
  };

  return (
    <>
      <Card hasDividers>
        <ListRow
          isStrong
          title={projectId ? projectTitle : t('exports.allProjects')}
          subtitle={t('exports.contents')}
          icon={projectId ? undefined : 'albums-outline'}
          iconColor="accent"
          leading={projectId && <CaptureImage capture={project?.cover} style={styles.cover} />}
        />
        <SwitchRow
          title={t('exports.internal.title')}
          subtitle={getInternalHint()}
          value={withInternal}
          onValueChange={onChangeWithInternal}
        />
      </Card>
      <ExclusionBanners pendingCaptures={pendingCaptures} />
      <PendingFilesBanner pendingFiles={pendingFiles} />
      {projectId && <UnsentCapturesNotice projectId={projectId} />}
    </>
  );
};

const styles = StyleSheet.create({
  cover: { width: 56, height: 56, borderRadius: radius.sm },
});

export default ExportOptions;
