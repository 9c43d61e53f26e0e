import { StyleSheet, View } from 'react-native';

import { GUTTER, radius, spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Skeleton from '../Common/Skeleton';

const ENTRY_COUNT = 4;

const ActivitySkeleton = () => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.feed}>
      <Skeleton width={64} height={12} />
      {Array.from({ length: ENTRY_COUNT }, (_, index) => (
        <View key={index} style={styles.entry}>
          <Skeleton width={32} height={32} borderRadius={radius.pill} />
          <View style={styles.content}>
            <Skeleton width="70%" />
            <Skeleton width="25%" height={12} />
            <Skeleton height={64} borderRadius={radius.md} />
          </View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  feed: { flex: 1, gap: spacing.lg, overflow: 'hidden', padding: GUTTER },
  entry: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, gap: spacing.sm },
});

export default ActivitySkeleton;
