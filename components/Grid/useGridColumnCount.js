import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

const MIN_COLUMN_COUNT = 3;
const TARGET_CELL_WIDTH = 160;

/**
 * Returns the column count for a grid's width, and the `onLayout` handler that measures it. The
 * window's width applies until the first layout.
 */
export const useGridColumnCount = () => {
  const { width: windowWidth } = useWindowDimensions();
  // useLayoutSize also stores the height, which would render the grid while a header collapses.
  const [gridWidth, setGridWidth] = useState(0);
  const handleLayout = ({ nativeEvent }) => setGridWidth(nativeEvent.layout.width);
  const columnCount = Math.round((gridWidth || windowWidth) / TARGET_CELL_WIDTH);

  return [Math.max(columnCount, MIN_COLUMN_COUNT), handleLayout];
};
