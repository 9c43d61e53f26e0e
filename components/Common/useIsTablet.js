import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 600;

/** Follows the window, so a tablet's narrow split view counts as a phone. */
export const useIsTablet = () => useWindowDimensions().width >= TABLET_MIN_WIDTH;
