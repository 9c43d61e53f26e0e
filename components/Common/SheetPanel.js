import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from './AppText';
import IconButton from './IconButton';
import { useIsTablet } from './useIsTablet';
import { useLayoutSize } from './useLayoutSize';

const DIALOG_WIDTH = 520;
const MAX_DIALOG_HEIGHT = 800;

const SheetPanel = ({
  title,
  subtitle,
  footer,
  onClose,
  isScrollable = true,
  isTall = false,
  isPadded = true,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const [viewportSize, handleViewportLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight - viewportSize.height) > 0;
  const footerStyle = [styles.footer, (isTall || isOverflowing) && styles.footerEdge];
  const bottomStyle = { paddingBottom: Math.max(isTablet ? 0 : insets.bottom, spacing.lg) };
  const contentStyle = [isPadded && styles.padded, !footer && bottomStyle];

  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.panel, isTall && styles.tall, isTablet && styles.dialog]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          {Boolean(title) && (
            <AppText role="heading" variant="heading" numberOfLines={3}>
              {title}
            </AppText>
          )}
          {Boolean(subtitle) && <AppText variant="detail">{subtitle}</AppText>}
        </View>
        <IconButton
          icon="close"
          label={t('common.close')}
          color="muted"
          onPress={() => onClose()}
        />
      </View>
      {isScrollable ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          onLayout={handleViewportLayout}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          contentContainerStyle={[contentStyle, footer && styles.aboveFooter]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {footer && <View style={[footerStyle, bottomStyle]}>{footer}</View>}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  dialog: {
    width: DIALOG_WIDTH,
    maxHeight: MAX_DIALOG_HEIGHT,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderBottomWidth: 1,
  },
  tall: { height: '94%' },
  header: {
    flexDirection: 'row',
    paddingLeft: GUTTER,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
  },
  titles: { flex: 1, gap: 2, justifyContent: 'center', paddingVertical: spacing.md },
  body: { flexGrow: 1, flexShrink: 1 },
  padded: { gap: spacing.md, paddingHorizontal: GUTTER },
  aboveFooter: { paddingBottom: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    borderTopColor: 'transparent',
    borderTopWidth: 1,
  },
  footerEdge: { borderTopColor: colors.border },
}));

export default SheetPanel;
