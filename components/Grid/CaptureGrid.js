import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildGridRows } from '../../tools/domain/buildGridRows';
import SlidingRow from '../Common/SlidingRow';
import CaptureCell from './CaptureCell';
import DayHeading from './DayHeading';
import FadingCell from './FadingCell';
import { useGridColumnCount } from './useGridColumnCount';

export const GRID_GAP = 2;

/**
 * Shows captures, newest first, under a heading for each day. Passing selectedIds, a Set, turns the
 * cells into checkboxes. Other props go to the list.
 */
const CaptureGrid = ({
  captures,
  countsByDate,
  selectedIds,
  onPressCapture,
  onLongPressCapture,
  onSelectDate,
  ...listProps
}) => {
  const [columnCount, handleLayout] = useGridColumnCount();
  const rows = useMemo(() => buildGridRows(captures, columnCount), [captures, columnCount]);

  // Cells are keyed by column, so that the list can recycle a row's views.
  const renderCell = (capture, columnIndex) => (
    <FadingCell key={columnIndex} captureId={capture?.id} captures={captures}>
      {capture && (
        <CaptureCell
          capture={capture}
          isSelected={selectedIds?.has(capture.id)}
          onPress={onPressCapture}
          onLongPress={onLongPressCapture}
        />
      )}
    </FadingCell>
  );

  const renderRow = ({ item: row, index }) => (
    <SlidingRow id={row.key} index={index}>
      {row.type === 'heading' ? (
        <DayHeading
          date={row.date}
          count={countsByDate?.[row.date]}
          onSelect={selectedIds && onSelectDate}
        />
      ) : (
        <View style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) =>
            renderCell(row.captures[columnIndex], columnIndex),
          )}
        </View>
      )}
    </SlidingRow>
  );

  return (
    <View style={styles.grid} onLayout={handleLayout}>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flex: 1 },
  row: { flexDirection: 'row', gap: GRID_GAP, paddingBottom: GRID_GAP },
});

export default CaptureGrid;
