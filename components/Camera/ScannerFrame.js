import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../tools/hooks/useTheme';

const FRAME_SIZE = 232;
const CORNERS_PATH =
  'M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78';

const ScannerFrame = ({ hasScanned }) => {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg
        width={FRAME_SIZE}
        height={FRAME_SIZE}
        viewBox="0 0 100 100"
        fill="none"
        strokeLinecap="round"
      >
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
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});

export default ScannerFrame;
