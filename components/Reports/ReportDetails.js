import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { postReportRetry } from '../../tools/api/reports';
import { usePermission } from '../../tools/hooks/usePermission';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Banner from '../Common/Banner';
import Card from '../Common/Card';
import IconButton from '../Common/IconButton';
import Screen from '../Common/Screen';
import ExclusionBanners from '../FileJobs/ExclusionBanners';
import JobFailure from '../FileJobs/JobFailure';
import JobProgress from '../FileJobs/JobProgress';
import DeleteReportSheet from './DeleteReportSheet';
import ReportCover from './ReportCover';
import ReportFileButtons from './ReportFileButtons';
import { useCoverWidth } from './useCoverWidth';
import { useReportTexts } from './useReportTexts';

const ReportDetails = ({ report }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client } = useSession();
  const coverWidth = useCoverWidth();
  const canReport = usePermission('report');
  const { contents, byline } = useReportTexts(report);
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);

  const openBuilder = () =>
    navigation.replace('ReportBuilder', {
      projectId: report.projectId,
      captureIds: report.captureIds,
    });

  const footersByState = {
    generating: (
      <Card isPadded style={styles.progressCard}>
        <JobProgress label={t('reports.generating')} progress={report.progress} />
        <AppText variant="detail">{t('reports.generatingHint')}</AppText>
      </Card>
    ),
    failed: (
      <JobFailure
        job={report}
        area="reports"
        canRetry={canReport}
        isMainAction
        onRetry={() => postReportRetry(client, report.id)}
      />
    ),
    ready: <ReportFileButtons report={report} onReplace={canReport ? openBuilder : undefined} />,
  };

  const deleteButton = canReport && (
    <IconButton
      icon="trash-outline"
      label={t('reports.delete.action')}
      onPress={() => setIsDeleteVisible(true)}
    />
  );

  return (
    <Screen
      title={t('reports.report')}
      actions={deleteButton}
      footer={footersByState[report.state]}
      isScrollable
    >
      {report.hasWithdrawnContent && <Banner message={t('reports.outdated.message')} />}
      <View style={styles.summary}>
        <View style={styles.cover}>
          <ReportCover report={report} width={coverWidth} variant="preview" />
        </View>
        <AppText role="heading" variant="heading" isCentered>
          {report.title}
        </AppText>
        <AppText variant="subtitle" color="body" isCentered>
          {report.state === 'failed' ? t('reports.failed') : contents}
        </AppText>
        <AppText variant="detail" isCentered>
          {byline}
        </AppText>
      </View>
      <ExclusionBanners
        pendingCaptures={report.excludedCaptures}
        internalCount={report.excludedInternalCount}
      />
      <DeleteReportSheet
        isVisible={isDeleteVisible}
        report={report}
        onDeleted={navigation.goBack}
        onClose={() => setIsDeleteVisible(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  cover: { marginBottom: spacing.lg },
  progressCard: { gap: spacing.md },
});

export default ReportDetails;
