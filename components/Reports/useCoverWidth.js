import { useWindowDimensions } from 'react-native';

// The cover's width is this share of the window height that the texts and buttons leave.
const COVER_WIDTH_RATIO = 0.45;
const RESERVED_HEIGHT = 360;
const MIN_COVER_WIDTH = 72;

export const useCoverWidth = () => {
  const { height } = useWindowDimensions();
  return Math.max(MIN_COVER_WIDTH, (height - RESERVED_HEIGHT) * COVER_WIDTH_RATIO);
};
