import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, spacing } from '../../constants/theme';
import { isRefusalError } from '../../tools/api/errors';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import ErrorBanner from '../Common/ErrorBanner';
import FormField from '../Common/FormField';
import OnlineButton from '../Common/OnlineButton';
import { useJoinLink } from '../Navigation/JoinLinkProvider';
import GradientBackground from './GradientBackground';
import SignInHeader from './SignInHeader';
import StepScreen from './StepScreen';
import { getEmailFieldProps } from './fieldProps';
import { useSignInForm } from './useSignInForm';

// Keeps both buttons above the keyboard.
const KEYBOARD_CLEARANCE = 3 * CONTROL_HEIGHT;

const SignInScreen = () => {
  const { t } = useTranslation();
  const { joinLink } = useJoinLink();
  const form = useSignInForm();
  const { control, error, isPasswordMode, submitForm } = form;

  return (
    <StepScreen
      background={<GradientBackground />}
      keyboardClearance={KEYBOARD_CLEARANCE}
      contentStyle={styles.content}
    >
      <SignInHeader />
      {form.hasSessionExpired && (
        <Banner icon="lock-closed-outline" message={t('auth.sessionExpired')} />
      )}
      {joinLink && <Banner tone="accent" icon="people-outline" message={t('auth.signInToJoin')} />}
      <FormField
        {...getEmailFieldProps(t)}
        control={control}
        name="email"
        placeholder={t('auth.emailPlaceholder')}
        autoComplete={isPasswordMode ? 'username' : 'email'}
        enterKeyHint={isPasswordMode ? 'next' : 'send'}
        onSubmitEditing={isPasswordMode ? form.focusPassword : submitForm}
      />
      {isPasswordMode && (
        <FormField
          control={control}
          name="password"
          label={t('auth.password')}
          icon="lock-closed-outline"
          isRequired
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          autoCorrect={false}
          autoFocus={form.hasValidEmail}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
      )}
      <ErrorBanner
        error={error}
        area="auth"
        onRetry={isRefusalError(error) ? undefined : submitForm}
      />
      <OnlineButton
        label={isPasswordMode ? t('auth.signIn') : t('auth.emailCode')}
        isLoading={form.isPending}
        onPress={submitForm}
      />
      <Button
        variant="outline"
        label={isPasswordMode ? t('auth.useCode') : t('auth.usePassword')}
        onPress={form.toggleMode}
      />
      {(isPasswordMode || !form.hasSessionExpired) && (
        <AppText variant="detail" isCentered style={styles.note}>
          {isPasswordMode ? t('auth.forgotPassword') : t('auth.newHere')}
        </AppText>
      )}
    </StepScreen>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
  note: { paddingTop: spacing.sm },
});

export default SignInScreen;
