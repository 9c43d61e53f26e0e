import { StyleSheet, View } from 'react-native';

import { GUTTER, radius, spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Skeleton from '../Common/Skeleton';
import SkeletonList from '../Common/SkeletonList';
import { useIsTablet } from '../Common/useIsTablet';
import { TILE_COLUMN_COUNT, TILE_MARGIN } from './ProjectTile';

const PROJECT_COUNT = 6;

const ProjectsSkeleton = () => {
  const { t } = useTranslation();
  const isTablet = useIsTablet();

  if (!isTablet) return <SkeletonList rowCount={PROJECT_COUNT} hasThumbnail style={styles.list} />;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.grid}>
      {Array.from({ length: PROJECT_COUNT }, (_, index) => (
        <View key={index} style={styles.tile}>
          <Skeleton height="100%" borderRadius={radius.md} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { marginHorizontal: GUTTER, marginTop: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: GUTTER - TILE_MARGIN },
  tile: {
    flexGrow: 1,
    width: `${Math.floor(100 / TILE_COLUMN_COUNT)}%`,
    height: 260,
    padding: TILE_MARGIN,
  },
});

export default ProjectsSkeleton;
