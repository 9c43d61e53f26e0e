import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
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
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);

  const isReady = report.state === 'ready';
  const actions = [
    isReady && { label: t('reports.open'), icon: 'open-outline', onPress: openFile },
    isReady && { label: t('reports.share'), icon: 'share-outline', onPress: shareFile },
    canReport && {
      label: t('reports.delete.action'),
      icon: 'trash-outline',
      isDanger: true,
      onPress: () => setIsDeleteVisible(true),
    },
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      <ListRow
        isStrong
        title={report.title}
        subtitle={byline}
        leading={<ReportCover report={report} width={COVER_WIDTH} />}
        hasChevron={false}
        onPress={() => navigation.navigate('Report', { reportId: report.id })}
        style={styles.row}
      >
        {isReady && <AppText variant="detail">{contents}</AppText>}
        {report.state === 'failed' && (
          <AppText variant="detail" color="danger">
            {t('reports.failed')}
          </AppText>
        )}
        {isJobRunning(report) && (
          <JobProgress label={t('reports.generating')} progress={report.progress} />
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
              onPress={() => setIsMenuVisible(true)}
            />
          )
        )}
      </View>
      <ActionSheet
        isVisible={isMenuVisible}
        title={report.title}
        actions={actions.map((action) => ({ ...action, needsNetwork: true }))}
        onClose={() => setIsMenuVisible(false)}
      />
      <DeleteReportSheet
        isVisible={isDeleteVisible}
        report={report}
        onDeleted={refreshJobs}
        onClose={() => setIsDeleteVisible(false)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, paddingLeft: spacing.md, paddingRight: 0 },
  menu: { width: TOUCH_TARGET, alignItems: 'center' },
});

export default ReportCard;
