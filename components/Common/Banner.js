import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../tools/hooks/useTheme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import { useErrorAnnouncement } from './useErrorAnnouncement';

const DEFAULT_ICONS = {
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

// The action wraps below a text that it would make narrower than this.
const MIN_TEXT_WIDTH = 150;
// A short message still fits two lines at this width.
const MIN_SHORT_TEXT_WIDTH = 120;
const MAX_SHORT_MESSAGE_LENGTH = 30;

const Banner = ({
  tone = 'warning',
  icon,
  title,
  message,
  actionLabel,
  onAction,
  style,
  children,
}) => {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isShortText = !title && message?.length <= MAX_SHORT_MESSAGE_LENGTH;
  const minTextWidth = isShortText ? MIN_SHORT_TEXT_WIDTH : MIN_TEXT_WIDTH;
  const toneStyle = {
    backgroundColor: colors[`${tone}Tint`],
    borderColor: colors[`${tone}Border`],
  };

  useErrorAnnouncement(tone === 'danger' && (title ?? message));

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, toneStyle, style]}
    >
      <View style={styles.row}>
        <Icon name={icon ?? DEFAULT_ICONS[tone]} size={title ? 28 : 20} color={tone} />
        <View style={styles.content}>
          <View style={[styles.texts, { flexBasis: minTextWidth * fontScale }]}>
            {Boolean(title) && <AppText variant="heading">{title}</AppText>}
            {Boolean(message) && (
              <AppText variant="subtitle" color={title ? 'body' : 'text'}>
                {message}
              </AppText>
            )}
          </View>
          {Boolean(actionLabel) && (
            <Button variant="text" label={actionLabel} onPress={onAction} style={styles.action} />
          )}
        </View>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { gap: spacing.md, padding: spacing.lg - 2, borderRadius: radius.md, borderWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  action: { flexShrink: 1, marginVertical: -spacing.md },
});

export default Banner;
