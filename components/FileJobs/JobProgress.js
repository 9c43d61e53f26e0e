import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import ProgressBar from '../Common/ProgressBar';

const JobProgress = ({ label, progress, style }) => {
  const { formatPercent } = useTranslation();

  return (
    <View style={[styles.container, style]}>
      <View style={styles.labels}>
        <AppText variant="detail" color="body" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="detail" style={styles.percentage}>
          {formatPercent(progress)}
        </AppText>
      </View>
      <ProgressBar progress={progress} label={label} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  labels: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  percentage: { fontVariant: ['tabular-nums'] },
});

export default JobProgress;
