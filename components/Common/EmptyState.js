import { ScrollView, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import { useIsShortWindow } from './useIsShortWindow';

/** Fills its parent, and scrolls where large text or a small phone leaves too little room. */
const EmptyState = ({
  icon,
  iconColor = 'accent',
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  isAboveKeyboard = false,
  style,
  children,
}) => {
  const styles = useStyles();
  const isCompact = useIsShortWindow();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.container,
        isCompact && styles.compactContainer,
        isAboveKeyboard && styles.topAligned,
        style,
      ]}
    >
      <View style={[styles.iconCircle, isCompact && styles.compactIconCircle]}>
        <Icon name={icon} size={isCompact ? 28 : 40} color={iconColor} />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="muted" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>
        {Boolean(actionLabel) && (
          <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.button} />
        )}
        {children}
      </View>
    </ScrollView>
  );
};

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  compactContainer: { paddingVertical: spacing.md },
  topAligned: { justifyContent: 'flex-start' },
  iconCircle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    backgroundColor: colors.input,
    borderColor: colors.border,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  compactIconCircle: { width: 56, height: 56, marginBottom: 0 },
  message: { maxWidth: 340 },
  actions: { maxWidth: '100%', gap: spacing.sm, marginTop: spacing.md },
  button: { paddingHorizontal: spacing.xl },
}));

export default EmptyState;
