import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { buildGridRows } from '../../tools/domain/buildGridRows';
import CaptureCell from './CaptureCell';
import DayHeading from './DayHeading';

const TABLET_MIN_WIDTH = 600;
export const GRID_GAP = 2;

export const useGridColumnCount = () => (useWindowDimensions().width < TABLET_MIN_WIDTH ? 3 : 5);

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
  const columnCount = useGridColumnCount();
  const rows = useMemo(() => buildGridRows(captures, columnCount), [captures, columnCount]);

  // Cells are keyed by column, so that the list can recycle a row's views.
  const renderCell = (capture, columnIndex) =>
    capture ? (
      <CaptureCell
        key={columnIndex}
        capture={capture}
        isSelected={selectedIds?.has(capture.id)}
        onPress={onPressCapture}
        onLongPress={onLongPressCapture}
      />
    ) : (
      <View key={columnIndex} style={styles.emptyCell} />
    );

  const renderRow = ({ item: row }) =>
    row.type === 'heading' ? (
      <DayHeading
        date={row.date}
        count={countsByDate?.[row.date]}
        onSelect={selectedIds && onSelectDate}
      />
    ) : (
      <View style={styles.row}>
        {Array.from({ length: columnCount }, (_, index) => renderCell(row.captures[index], index))}
      </View>
    );

  return (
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
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GRID_GAP, paddingBottom: GRID_GAP },
  emptyCell: { flex: 1 },
});

export default CaptureGrid;
