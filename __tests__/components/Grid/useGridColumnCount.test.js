import { act, renderHook } from '@testing-library/react-native';

import { useGridColumnCount } from '../../../components/Grid/useGridColumnCount';

it.each([
  [320, 3],
  [520, 3],
  [820, 5],
  [1180, 7],
])('gives a grid of width %i a column count of %i', (width, expectedColumnCount) => {
  const { result } = renderHook(useGridColumnCount);
  const [, handleLayout] = result.current;

  act(() => handleLayout({ nativeEvent: { layout: { width } } }));

  const [columnCount] = result.current;
  expect(columnCount).toBe(expectedColumnCount);
});
