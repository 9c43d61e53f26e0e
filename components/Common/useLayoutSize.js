import { useState } from 'react';

/** Returns a view's measured size and the `onLayout` handler that keeps it current. */
export const useLayoutSize = () => {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const handleLayout = ({ nativeEvent: { layout } }) =>
    setSize({ width: layout.width, height: layout.height });

  return [size, handleLayout];
};
