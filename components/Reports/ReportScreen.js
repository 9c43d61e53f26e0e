import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { fetchReport } from '../../tools/api/reports';
import { useTranslation } from '../../tools/hooks/useTranslation';
import EmptyState from '../Common/EmptyState';
import QueryFallback from '../Common/QueryFallback';
import Screen from '../Common/Screen';
import Skeleton from '../Common/Skeleton';
import { useJobQuery } from '../FileJobs/useJobQuery';
import { PAPER_ASPECT_RATIO } from './ReportCover';
import ReportDetails from './ReportDetails';
import { useCoverWidth } from './useCoverWidth';

const ReportScreen = ({ navigation, route }) => {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const coverWidth = useCoverWidth();
  const { data: report, error, refetch } = useJobQuery('report', fetchReport, reportId);
  const isDeleted = error?.code === 'not_found';

  if (report && !isDeleted) return <ReportDetails report={report} />;

  const skeleton = (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton width={coverWidth} height={coverWidth / PAPER_ASPECT_RATIO} />
      <Skeleton width="60%" height={22} />
      <Skeleton width="44%" height={14} />
    </View>
  );

  return (
    <Screen title={t('reports.report')}>
      {isDeleted ? (
        <EmptyState
          icon="trash-outline"
          title={t('reports.errors.not_found')}
          actionLabel={t('common.goBack')}
          onAction={() => navigation.goBack()}
        />
      ) : (
        <QueryFallback area="reports" error={error} onRetry={refetch} skeleton={skeleton} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  skeleton: { flex: 0.8, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});

export default ReportScreen;
