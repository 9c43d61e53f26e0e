import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, contentColumn, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import Footer, { useFooterPadding } from './Footer';
import ScreenHeader from './ScreenHeader';
import { useBottomInset } from './useBottomInset';
import { useLayoutSize } from './useLayoutSize';

// Space kept between the caret and the keyboard, for the field's error message.
const CARET_CLEARANCE = 56;

const Screen = ({
  background,
  banner,
  footer,
  isScrollable = false,
  isFullWidth = false,
  keyboardClearance = CARET_CLEARANCE,
  contentStyle,
  children,
  ...headerProps
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const bottomInset = useBottomInset();
  const contentInset = footer ? 0 : bottomInset;
  const footerPadding = useFooterPadding();
  const columnStyle = !isFullWidth && contentColumn;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {background}
      {headerProps.title !== undefined && (
        <View style={headerProps.isLargeTitle && columnStyle}>
          <ScreenHeader {...headerProps} />
        </View>
      )}
      <View style={[styles.body, columnStyle]}>
        {banner}
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={keyboardClearance + (footer ? footerSize.height : 0)}
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={[
              styles.scrollContent,
              { paddingBottom: contentInset + spacing.lg },
              contentStyle,
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.body, { paddingBottom: contentInset }, contentStyle]}>
            {children}
          </View>
        )}
        {footer && (
          <KeyboardStickyView offset={{ opened: footerPadding - spacing.md }}>
            <Footer onLayout={handleFooterLayout}>{footer}</Footer>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.xs,
  },
}));

export default Screen;
