import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import ProgressBar from '../Common/ProgressBar';
import Spinner from '../Common/Spinner';

/** progress is null until the picker has handed over its files. */
const ImportProgress = ({ progress }) => {
  const { t } = useTranslation();
  const label = progress
    ? t('importing.saving', { number: progress.finishedCount + 1, total: progress.totalCount })
    : t('importing.preparing');

  return (
    <View style={styles.container}>
      <View style={styles.status}>
        <Spinner />
        <AppText style={styles.label}>{label}</AppText>
      </View>
      <ProgressBar progress={progress ? progress.finishedCount / progress.totalCount : 0} />
      <AppText variant="detail">{t('importing.keepOpen')}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingVertical: spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});

export default ImportProgress;
