import { View } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useBottomInset } from './useBottomInset';
import { useIsTablet } from './useIsTablet';

export const useFooterPadding = () => Math.max(useBottomInset(), spacing.lg);

/** Holds a screen's main action below its scrolling content, clear of the home bar. */
const Footer = (viewProps) => {
  const styles = useStyles();
  const paddingBottom = useFooterPadding();
  const isTablet = useIsTablet();

  return (
    <View style={[styles.footer, !isTablet && styles.edge, { paddingBottom }]} {...viewProps} />
  );
};

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
  edge: { borderTopColor: colors.border, borderTopWidth: 1 },
}));

export default Footer;
