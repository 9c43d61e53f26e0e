import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { computeProgress } from '../../tools/domain/checklistItems';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import ProgressBar from '../Common/ProgressBar';

const ChecklistProgress = ({ items, variant = 'strong', style }) => {
  const { t } = useTranslation();
  const { doneCount, openCount, totalCount } = computeProgress(items);
  const label = t('checklists.progress', { count: doneCount, totalCount });

  return (
    <View style={[styles.container, style]}>
      <View style={styles.labels}>
        <AppText variant={variant} style={styles.summary}>
          {label}
        </AppText>
        {openCount > 0 ? (
          <AppText variant="detail">{t('checklists.openCount', { count: openCount })}</AppText>
        ) : (
          <>
            <Icon name="checkmark-done" size={18} color="success" />
            <AppText variant="label" color="success">
              {t('checklists.complete')}
            </AppText>
          </>
        )}
      </View>
      <ProgressBar
        progress={openCount > 0 ? doneCount / totalCount : 1}
        color="success"
        label={label}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  summary: { flex: 1 },
});

export default ChecklistProgress;
