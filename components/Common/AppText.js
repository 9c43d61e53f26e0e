import { StyleSheet, Text } from 'react-native';

import { MAX_FONT_MULTIPLIER, typography } from '../../constants/theme';
import { useTheme } from '../../tools/hooks/useTheme';

const DEFAULT_COLORS = { subtitle: 'body', detail: 'muted', overline: 'muted', caption: 'muted' };

const AppText = ({ variant = 'body', color, isCentered = false, style, ...textProps }) => {
  const { colors } = useTheme();
  const colorStyle = { color: colors[color ?? DEFAULT_COLORS[variant] ?? 'text'] };

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
      style={[typography[variant], colorStyle, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});

export default AppText;
