import { useForm } from 'react-hook-form';

import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import ErrorBanner from '../Common/ErrorBanner';
import FormField from '../Common/FormField';
import OnlineButton from '../Common/OnlineButton';
import Sheet from '../Common/Sheet';
import { useAsyncAction } from '../Common/useAsyncAction';

const DeleteTeamsSheet = ({ teams, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { confirmation: '' } });
  const { runAction, isPending, error } = useAsyncAction(onConfirm, { hasErrorToast: false });
  const teamNames = teams.map((team) => team.name).join(', ');
  const word = t('account.deleteTeams.word');
  const validateConfirmation = (text) =>
    text.trim().toUpperCase() === word || t('account.deleteTeams.mismatch', { word });

  return (
    <Sheet
      isVisible
      title={t('account.deleteTeams.title', { count: teams.length })}
      onClose={onClose}
      footer={
        <OnlineButton
          variant="danger"
          label={t('account.deleteTeams.confirm')}
          isLoading={isPending}
          onPress={handleSubmit(runAction)}
        />
      }
    >
      <AppText color="body">{t('account.deleteTeams.message', { teamNames })}</AppText>
      <FormField
        control={control}
        name="confirmation"
        rules={{ validate: validateConfirmation }}
        label={t('account.deleteTeams.label', { word })}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ErrorBanner error={error} area="account" />
    </Sheet>
  );
};

export default DeleteTeamsSheet;
