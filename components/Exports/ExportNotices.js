import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Banner from '../Common/Banner';
import ExclusionBanners from '../FileJobs/ExclusionBanners';
import PendingFilesBanner from './PendingFilesBanner';

/** What a finished export lacks, and whether it holds something that was since withdrawn. */
const ExportNotices = ({ exportJob }) => {
  const { t } = useTranslation();

  return (
    <>
      {exportJob.hasWithdrawnContent && (
        <Banner icon="unlink-outline" message={t('exports.outdated')} style={styles.notice} />
      )}
      {exportJob.missingFileCount > 0 && (
        <Banner
          tone="danger"
          message={t('exports.missingFiles', { count: exportJob.missingFileCount })}
          style={styles.notice}
        />
      )}
      <ExclusionBanners
        pendingCaptures={exportJob.excludedCaptures}
        internalCount={exportJob.excludedInternalCount}
        bannerStyle={styles.notice}
      />
      <PendingFilesBanner pendingFiles={exportJob.excludedFiles} style={styles.notice} />
    </>
  );
};

const styles = StyleSheet.create({
  notice: {
    padding: 0,
    paddingVertical: spacing.xs,
    backgroundColor: 'transparent',
    borderWidth: 0,
  },
});

export default ExportNotices;
