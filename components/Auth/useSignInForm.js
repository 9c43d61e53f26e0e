import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { requestSignInCode, signInWithPassword } from '../../tools/actions/signIn';
import { isValidEmail, normalizeEmail } from '../../tools/domain/accountInput';
import { useRuntime } from '../../tools/hooks/useRuntime';
import { useAccount } from '../../tools/hooks/useStores';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { useAsyncAction } from '../Common/useAsyncAction';

export const useSignInForm = () => {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { language } = useTranslation();
  const expiredEmail = useAccount((account) => account.expiredEmail);
  const [isPasswordMode, setIsPasswordMode] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    values: { email: expiredEmail ?? '', password: '' },
    shouldUnregister: true,
  });
  const typedEmail = useWatch({ control, name: 'email' }) ?? '';

  const { runAction, isPending, error, clearError } = useAsyncAction(
    async (values) => {
      const email = normalizeEmail(values.email);
      if (isPasswordMode) {
        await signInWithPassword(runtime, { email, password: values.password });
      } else {
        await requestSignInCode(runtime, { email, locale: language });
        navigation.navigate('VerifyCode', { email });
      }
    },
    { hasErrorToast: false },
  );

  const toggleMode = () => {
    clearError();
    setIsPasswordMode(!isPasswordMode);
  };

  return {
    control,
    error,
    isPending,
    isPasswordMode,
    hasValidEmail: isValidEmail(typedEmail),
    hasSessionExpired: expiredEmail !== null,
    toggleMode,
    focusPassword: () => setFocus('password'),
    submitForm: handleSubmit(runAction),
  };
};
