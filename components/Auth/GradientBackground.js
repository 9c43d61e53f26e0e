import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../tools/hooks/useTheme';

const GradientBackground = () => {
  const { colors, isDark } = useTheme();

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 200"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient
          id="gradient"
          cx="20"
          cy="18"
          fx="20"
          fy="18"
          r="100"
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset="0" stopColor={colors.primary} stopOpacity={isDark ? 0.38 : 0.2} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity="0" />
        </RadialGradient>
      </Defs>
      <Rect width="100" height="200" fill="url(#gradient)" />
    </Svg>
  );
};

export default GradientBackground;
