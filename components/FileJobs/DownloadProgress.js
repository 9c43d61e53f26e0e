import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from '../Common/Button';
import JobProgress from './JobProgress';

const DownloadProgress = ({ receivedBytes, sizeBytes, onCancel }) => {
  const { t, formatBytes } = useTranslation();
  const label = t('exports.downloading', {
    received: formatBytes(receivedBytes),
    total: formatBytes(sizeBytes),
  });

  return (
    <View style={styles.row}>
      <JobProgress label={label} progress={receivedBytes / sizeBytes} style={styles.progress} />
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1 },
});

export default DownloadProgress;
