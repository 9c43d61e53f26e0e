import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import { fetchReports } from '../../tools/api/reports';
import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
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

  return (
    <View style={styles.container}>
      {reports ? (
        <FlatList
          data={reports}
          renderItem={({ item }) => <ReportCard report={item} />}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            isOnline && error ? <ErrorBanner error={error} onRetry={refetch} /> : null
          }
          ListEmptyComponent={
            <EmptyState
              icon="document-text-outline"
              title={t('reports.empty.title')}
              message={t(canReport ? 'reports.empty.message' : 'reports.empty.viewerMessage')}
            />
          }
        />
      ) : (
        <View style={styles.fallback}>
          <QueryFallback
            area="reports"
            error={error}
            onRetry={refetch}
            skeleton={<SkeletonList rowCount={3} hasThumbnail />}
          />
        </View>
      )}
      {canReport && (
        <View style={styles.footer}>
          <OnlineButton
            label={t('reports.newReport')}
            icon="add"
            onPress={() => navigation.navigate('ReportBuilder', { projectId })}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  fallback: { flex: 1, padding: GUTTER, overflow: 'hidden' },
  list: { flexGrow: 1, gap: spacing.md, padding: GUTTER },
  footer: { paddingHorizontal: GUTTER, paddingTop: spacing.md, paddingBottom: spacing.lg },
});

export default ReportsTab;
