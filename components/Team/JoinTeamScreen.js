import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { parseJoinToken } from '../../tools/domain/accountInput';
import { useServices } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';
import StepScreen from '../Auth/StepScreen';
import Button from '../Common/Button';
import FormField from '../Common/FormField';
import OnlineButton from '../Common/OnlineButton';
import StepHeading from '../Common/StepHeading';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useJoinTeam } from './useJoinTeam';

const JoinTeamScreen = ({ navigation }) => {
  const { clipboard } = useServices();
  const { t, getErrorMessage } = useTranslation();
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { text: '' } });
  const { runAction: joinWithToken, isPending, error, clearError } = useJoinTeam();
  const submitForm = handleSubmit(({ text }) => joinWithToken(parseJoinToken(text)));

  const { runAction: pasteLink } = useAsyncAction(async () => {
    setValue('text', await clipboard.readText(), { shouldValidate: true });
    clearError();
  });

  return (
    <StepScreen
      title=""
      footer={
        <OnlineButton label={t('team.join.submit')} isLoading={isPending} onPress={submitForm} />
      }
    >
      <StepHeading title={t('team.join.title')} message={t('team.join.message')} />
      <FormField
        control={control}
        name="text"
        rules={{
          validate: (text) => parseJoinToken(text) !== null || t('team.join.invalidLink'),
          onChange: clearError,
        }}
        label={t('team.joinLink')}
        icon="link-outline"
        error={error && getErrorMessage(error, 'team.join')}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
        trailing={
          <Button
            variant="text"
            label={t('team.join.paste')}
            onPress={pasteLink}
            style={styles.paste}
          />
        }
      />
      <OnlineButton
        variant="outline"
        icon="qr-code-outline"
        label={t('team.scan.title')}
        onPress={() => navigation.navigate('ScanJoinLink')}
      />
    </StepScreen>
  );
};

const styles = StyleSheet.create({
  paste: { paddingHorizontal: spacing.md },
});

export default JoinTeamScreen;
