import { useState } from 'react';
import { TextInput, View } from 'react-native';

import {
  MAX_FONT_MULTIPLIER,
  TOUCH_TARGET,
  radius,
  spacing,
  typography,
} from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import { useErrorAnnouncement } from './useErrorAnnouncement';

const TextField = ({
  label,
  error,
  hint,
  icon,
  trailing,
  secureTextEntry = false,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) => {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const handleFocus = (event) => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = (event) => {
    setIsFocused(false);
    onBlur?.(event);
  };

  useErrorAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <AppText variant="label" color="body">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color="muted" style={styles.icon} />}
        <TextInput
          aria-label={label ?? inputProps.placeholder}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            icon && styles.inputAfterIcon,
            inputProps.multiline && styles.multiline,
            inputStyle,
          ]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? t('common.hidePassword') : t('common.showPassword')}
            color="muted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {Boolean(error) && (
        <View style={styles.error}>
          <Icon name="alert-circle" size={16} color="danger" />
          <AppText
            role="alert"
            aria-live="polite"
            variant="detail"
            color="danger"
            style={styles.errorText}
          >
            {error}
          </AppText>
        </View>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="detail" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.input,
    borderColor: colors.border,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  icon: { marginLeft: spacing.lg - 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.lg - 2,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  inputAfterIcon: { paddingLeft: spacing.sm },
  multiline: { minHeight: 2 * TOUCH_TARGET, paddingVertical: spacing.md, textAlignVertical: 'top' },
  hint: { marginBottom: spacing.xs },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
  errorText: { flex: 1 },
}));

export default TextField;
