import { FlatList, StyleSheet } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { getCapture } from '../../tools/database/captures';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ListRow from '../Common/ListRow';
import Sheet from '../Common/Sheet';
import CaptureImage from '../Grid/CaptureImage';

const getStatusKey = (capture) => {
  if (!capture) return 'onOtherPhone';
  return capture.isUnsent ? 'onThisPhone' : 'uploadedSince';
};

const PendingCaptureRow = ({ id, takenAt }) => {
  const { t, formatSiteDateTime } = useTranslation();
  const { data: capture, isLoading } = useDatabaseQuery(getCapture, { captureId: id });

  return (
    <ListRow
      title={formatSiteDateTime(takenAt)}
      subtitle={!isLoading && t(`reports.excluded.${getStatusKey(capture)}`)}
      leading={<CaptureImage capture={capture} icon="time-outline" style={styles.thumbnail} />}
      style={styles.row}
    />
  );
};

const PendingCapturesSheet = ({ isVisible, pendingCaptures, onClose }) => {
  const { t } = useTranslation();

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('reports.excluded.title')}
      subtitle={t('reports.excluded.explanation')}
      isScrollable={false}
      isPadded={false}
    >
      <FlatList data={pendingCaptures} renderItem={({ item }) => <PendingCaptureRow {...item} />} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  thumbnail: { width: 56, height: 56, borderRadius: radius.sm },
});

export default PendingCapturesSheet;
