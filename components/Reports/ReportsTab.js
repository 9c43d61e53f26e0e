import { useNavigation } from '@react-navigation/native';

import { fetchReports } from '../../tools/api/reports';
import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
import CardList from '../Common/CardList';
import EmptyState from '../Common/EmptyState';
import ErrorBanner from '../Common/ErrorBanner';
import OnlineButton from '../Common/OnlineButton';
import QueryFallback from '../Common/QueryFallback';
import SkeletonList from '../Common/SkeletonList';
import { useJobQuery } from '../FileJobs/useJobQuery';
import ReportCard from './ReportCard';

const ReportsTab = ({ projectId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canReport = usePermission('report');
  const { isOnline } = useConnectivity();
  const { data: reports, error, refetch } = useJobQuery('reports', fetchReports, { projectId });

  const emptyContent = reports ? (
    <EmptyState
      icon="document-text-outline"
      title={t('reports.empty.title')}
      message={t(canReport ? 'reports.empty.message' : 'reports.empty.viewerMessage')}
    />
  ) : (
    <QueryFallback
      area="reports"
      error={error}
      onRetry={refetch}
      skeleton={<SkeletonList rowCount={3} hasThumbnail />}
    />
  );

  return (
    <CardList
      data={reports}
      renderCard={(report) => <ReportCard report={report} />}
      ListHeaderComponent={
        reports && isOnline && error && <ErrorBanner error={error} onRetry={refetch} />
      }
      ListEmptyComponent={emptyContent}
      footer={
        canReport && (
          <OnlineButton
            label={t('reports.newReport')}
            icon="add"
            onPress={() => navigation.navigate('ReportBuilder', { projectId })}
          />
        )
      }
    />
  );
};

export default ReportsTab;
