import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET, spacing } from '../../constants/theme';
import { isJobRunning } from '../../tools/domain/fileJobs';
import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ActionSheet from '../Common/ActionSheet';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import IconButton from '../Common/IconButton';
import ListRow from '../Common/ListRow';
import Spinner from '../Common/Spinner';
import { useSheets } from '../Common/useSheets';
import JobProgress from '../FileJobs/JobProgress';
import { useRefreshJobs } from '../FileJobs/useJobQuery';
import DeleteReportSheet from './DeleteReportSheet';
import ReportCover from './ReportCover';
import { useReportFile } from './useReportFile';
import { useReportTexts } from './useReportTexts';

const COVER_WIDTH = 56;

const ReportCard = ({ report }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canReport = usePermission('report');
  const refreshJobs = useRefreshJobs();
  const { contents, byline } = useReportTexts(report);
  const { openFile, shareFile, isOpening, isDownloading } = useReportFile(report);
  const { openSheet, getSheetProps } = useSheets();

  const isReady = report.state === 'ready';
  // An outdated report is shared from its own screen, below the warning.
  const isShareable = isReady && !report.hasWithdrawnContent;
  const actions = [
    isShareable && { label: t('reports.open'), icon: 'open-outline', onPress: openFile },
    isShareable && { label: t('reports.share'), icon: 'share-outline', onPress: shareFile },
    canReport && {
      label: t('reports.delete.action'),
      icon: 'trash-outline',
      isDanger: true,
      onPress: () => openSheet('delete'),
    },
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      <ListRow
        isStrong
        title={report.title}
        leading={<ReportCover report={report} width={COVER_WIDTH} />}
        hasChevron={false}
        onPress={() => navigation.navigate('Report', { reportId: report.id })}
        style={styles.row}
      >
        <AppText variant="detail" numberOfLines={2}>
          {byline}
        </AppText>
        {isReady && <AppText variant="detail">{contents}</AppText>}
        {report.hasWithdrawnContent && (
          <AppText variant="detail" color="warning">
            {t('reports.outdated.label')}
          </AppText>
        )}
        {report.state === 'failed' && (
          <AppText variant="detail" color="danger">
            {t('reports.failed')}
          </AppText>
        )}
        {isJobRunning(report) && (
          <JobProgress
            label={t('reports.generating')}
            progress={report.progress}
            style={styles.progress}
          />
        )}
      </ListRow>
      <View style={styles.menu}>
        {isOpening || isDownloading ? (
          <Spinner />
        ) : (
          actions.length > 0 && (
            <IconButton
              icon="ellipsis-horizontal"
              color="muted"
              label={t('reports.optionsFor', { title: report.title })}
              onPress={() => openSheet('menu')}
            />
          )
        )}
      </View>
      <ActionSheet
        {...getSheetProps('menu')}
        title={report.title}
        actions={actions.map((action) => ({ ...action, needsNetwork: true }))}
      />
      <DeleteReportSheet {...getSheetProps('delete')} report={report} onDeleted={refreshJobs} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, paddingLeft: spacing.md, paddingRight: 0 },
  progress: { marginVertical: spacing.xs },
  menu: { width: TOUCH_TARGET, alignItems: 'center' },
});

export default ReportCard;
