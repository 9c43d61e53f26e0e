import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../tools/hooks/useTheme';

const FRAME_SIZE = 232;
// In the paths' coordinates, the frame is a square from 0 to FRAME_UNITS.
const FRAME_UNITS = 100;
const CORNERS_PATH =
  'M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78';
const BACKDROP_PATH = 'M-1000 -1000H1000V1000H-1000Z';
const CUTOUT_PATH = 'M10 2H90a8 8 0 0 1 8 8V90a8 8 0 0 1-8 8H10a8 8 0 0 1-8-8V10a8 8 0 0 1 8-8Z';

const ScannerFrame = ({ hasScanned }) => {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const widthUnits = (width / FRAME_SIZE) * FRAME_UNITS;
  const heightUnits = (height / FRAME_SIZE) * FRAME_UNITS;
  const minX = (FRAME_UNITS - widthUnits) / 2;
  const minY = (FRAME_UNITS - heightUnits) / 2;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${minX} ${minY} ${widthUnits} ${heightUnits}`}
        fill="none"
        strokeLinecap="round"
      >
        <Path d={BACKDROP_PATH + CUTOUT_PATH} fill={colors.scrim} fillRule="evenodd" />
        <Path d={CORNERS_PATH} stroke={colors.scrim} strokeWidth={3} />
        <Path
          d={CORNERS_PATH}
          stroke={hasScanned ? colors.success : colors.onOverlay}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});

export default ScannerFrame;
