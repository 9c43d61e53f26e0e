import maxLengths from '../../constants/maxLengths.json';
import { MIN_PASSWORD_LENGTH, isValidEmail } from '../../tools/domain/accountInput';

// The label, keyboard, autofill and rules of each input that appears in more than one form.

export const getEmailFieldProps = (t) => ({
  label: t('auth.email'),
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  rules: { validate: (text) => isValidEmail(text) || t('auth.invalidEmail') },
});

export const getDisplayNameFieldProps = (t) => ({
  label: t('auth.displayName'),
  hint: t('auth.displayNameHint'),
  autoCapitalize: 'words',
  autoComplete: 'name',
  maxLength: maxLengths.PatchedAccountUpdateRequest.displayName,
  isRequired: true,
});

export const getNewPasswordFieldProps = (t) => ({
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'new-password',
  autoCorrect: false,
  rules: {
    minLength: { value: MIN_PASSWORD_LENGTH, message: t('auth.errors.password_too_short') },
  },
});
