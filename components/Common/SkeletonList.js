import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Card from './Card';
import Skeleton from './Skeleton';

const THUMBNAIL_SIZE = 48;

const SkeletonList = ({ rowCount = 4, hasThumbnail = false, style }) => {
  const { t } = useTranslation();

  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} hasDividers style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {hasThumbnail && <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />}
          <View style={styles.lines}>
            <Skeleton width="60%" />
            <Skeleton width="35%" height={12} />
          </View>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
});

export default SkeletonList;
