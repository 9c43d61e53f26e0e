import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 640;

export const useIsShortWindow = () => useWindowDimensions().height < MIN_REGULAR_HEIGHT;
