import { startOfDay } from 'date-fns/startOfDay';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getUploadedSummary } from '../../tools/database/uploadQueue';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useNowMs } from '../../tools/hooks/useNowMs';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Card from '../Common/Card';
import ListRow from '../Common/ListRow';
import SectionLabel from '../Common/SectionLabel';
import UploadThumbnail from './UploadThumbnail';

const DATE_CHECK_INTERVAL_MS = 60_000;
const THUMBNAIL_COUNT = 2;

const UploadedToday = () => {
  const { t } = useTranslation();
  const sinceMs = startOfDay(useNowMs(DATE_CHECK_INTERVAL_MS)).getTime();
  const { data: summary } = useDatabaseQuery(getUploadedSummary, {
    sinceMs,
    limit: THUMBNAIL_COUNT,
  });

  if (!summary?.count) return null;

  return (
    <View style={styles.section}>
      <SectionLabel label={t('uploads.sections.uploaded')} />
      <Card>
        <ListRow
          isStrong
          icon="shield-checkmark"
          iconColor="success"
          title={t('common.photoCount', { count: summary.count })}
          subtitle={t('uploads.visibleToTeam', { count: summary.count })}
          trailing={
            <View style={styles.thumbnails}>
              {summary.latestUploads.map((upload) => (
                <UploadThumbnail key={upload.id} upload={upload} size={40} />
              ))}
            </View>
          }
        />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.md },
  thumbnails: { flexDirection: 'row', gap: spacing.xs },
});

export default UploadedToday;
