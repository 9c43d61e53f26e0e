import { useForm } from 'react-hook-form';

import { signOut } from '../../tools/actions/signOut';
import { setPassword, updateProfile } from '../../tools/actions/updateProfile';
import { isRefusalError } from '../../tools/api/errors';
import { useRuntime } from '../../tools/hooks/useRuntime';
import { useAccount } from '../../tools/hooks/useStores';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from '../Common/Button';
import ErrorBanner from '../Common/ErrorBanner';
import FormField from '../Common/FormField';
import OnlineButton from '../Common/OnlineButton';
import StepHeading from '../Common/StepHeading';
import { useAsyncAction } from '../Common/useAsyncAction';
import StepScreen from './StepScreen';
import { getDisplayNameFieldProps, getNewPasswordFieldProps } from './fieldProps';

const ProfileSetupScreen = () => {
  const runtime = useRuntime();
  const email = useAccount((account) => account.user?.email);
  const { t, getErrorMessage } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { displayName: '', password: '' } });
  const { runAction: runSignOut } = useAsyncAction(() => signOut(runtime));

  const { runAction, isPending, error } = useAsyncAction(
    async ({ displayName, password }) => {
      // Saving the name leaves this screen, so a password that can be refused goes first.
      if (password) await setPassword(runtime, { password });
      await updateProfile(runtime, { displayName });
    },
    { hasErrorToast: false },
  );
  const submitForm = handleSubmit(runAction);
  const isPasswordRefused = Boolean(error?.fields?.password);

  return (
    <StepScreen
      title=""
      isLargeTitle
      actions={<Button variant="text" label={t('account.signOut.action')} onPress={runSignOut} />}
      footer={
        <OnlineButton label={t('common.continue')} isLoading={isPending} onPress={submitForm} />
      }
    >
      <StepHeading title={t('auth.profile.title')} message={t('auth.profile.message', { email })} />
      <FormField
        {...getDisplayNameFieldProps(t)}
        control={control}
        name="displayName"
        icon="person-outline"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <FormField
        {...getNewPasswordFieldProps(t)}
        control={control}
        name="password"
        label={t('auth.profile.password')}
        hint={t('auth.passwordHint')}
        icon="lock-closed-outline"
        error={isPasswordRefused && getErrorMessage(error, 'auth')}
        onSubmitEditing={submitForm}
      />
      {!isPasswordRefused && (
        <ErrorBanner error={error} onRetry={isRefusalError(error) ? undefined : submitForm} />
      )}
    </StepScreen>
  );
};

export default ProfileSetupScreen;
