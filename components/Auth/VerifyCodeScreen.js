import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { typography } from '../../constants/theme';
import { requestSignInCode, signInWithCode } from '../../tools/actions/signIn';
import { SIGN_IN_CODE_LENGTH, parseSignInCode } from '../../tools/domain/accountInput';
import { useRuntime } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ErrorBanner from '../Common/ErrorBanner';
import OnlineButton from '../Common/OnlineButton';
import StepHeading from '../Common/StepHeading';
import TextField from '../Common/TextField';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useToast } from '../Common/useToast';
import StepScreen from './StepScreen';

const FIELD_ERROR_CODES = ['wrong_code', 'code_expired', 'too_many_attempts'];

const VerifyCodeScreen = ({ route }) => {
  const { email } = route.params;
  const runtime = useRuntime();
  const showToast = useToast();
  const { t, language, getErrorMessage } = useTranslation();
  const [code, setCode] = useState('');

  const verification = useAsyncAction(
    (enteredCode) => signInWithCode(runtime, { email, code: enteredCode, locale: language }),
    { hasErrorToast: false },
  );
  const isCodeRefused = FIELD_ERROR_CODES.includes(verification.error?.code);
  const submitCode = () => verification.runAction(code);

  const codeRequest = useAsyncAction(async () => {
    await requestSignInCode(runtime, { email, locale: language });
    setCode('');
    verification.clearError();
    showToast({ tone: 'success', message: t('auth.code.resent') });
  });

  const handleChangeText = (text) => {
    const nextCode = parseSignInCode(text);
    setCode(nextCode);
    if (nextCode.length < SIGN_IN_CODE_LENGTH) verification.clearError();
    else if (nextCode !== code) verification.runAction(nextCode);
  };

  return (
    <StepScreen
      title=""
      footer={
        <OnlineButton
          label={t('auth.signIn')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={submitCode}
        />
      }
    >
      <StepHeading title={t('auth.code.title')} message={t('auth.code.message', { email })} />
      <TextField
        label={t('auth.code.label')}
        hint={t('auth.code.hint')}
        error={isCodeRefused && getErrorMessage(verification.error, 'auth.code')}
        value={code}
        onChangeText={handleChangeText}
        autoComplete="one-time-code"
        placeholder={'–'.repeat(SIGN_IN_CODE_LENGTH)}
        autoFocus
        inputMode="numeric"
        inputStyle={styles.code}
      />
      {!isCodeRefused && <ErrorBanner error={verification.error} onRetry={submitCode} />}
      <OnlineButton
        variant="text"
        label={t('auth.code.resend')}
        isLoading={codeRequest.isPending}
        onPress={codeRequest.runAction}
        style={styles.resend}
      />
    </StepScreen>
  );
};

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontSize: typography.title.fontSize,
    fontVariant: ['tabular-nums'],
    fontWeight: '700',
    letterSpacing: 12,
    textAlign: 'center',
  },
  resend: { alignSelf: 'flex-start' },
});

export default VerifyCodeScreen;
