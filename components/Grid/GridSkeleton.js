import { StyleSheet, View } from 'react-native';

import { GUTTER, TOUCH_TARGET } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Skeleton from '../Common/Skeleton';
import { GRID_GAP } from './CaptureGrid';
import { useGridColumnCount } from './useGridColumnCount';

const ROW_COUNT = 3;

const GridSkeleton = () => {
  const { t } = useTranslation();
  const [columnCount, handleLayout] = useGridColumnCount();

  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.grid}
      onLayout={handleLayout}
    >
      <View style={styles.heading}>
        <Skeleton width={120} height={16} />
      </View>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <Skeleton key={columnIndex} height="auto" borderRadius={0} style={styles.cell} />
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flex: 1, overflow: 'hidden' },
  heading: { height: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: GUTTER },
  row: { flexDirection: 'row', gap: GRID_GAP, paddingBottom: GRID_GAP },
  cell: { flex: 1, aspectRatio: 1 },
});

export default GridSkeleton;
