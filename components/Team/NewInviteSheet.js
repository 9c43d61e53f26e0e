import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { normalizeEmail } from '../../tools/domain/accountInput';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { getEmailFieldProps } from '../Auth/fieldProps';
import AppText from '../Common/AppText';
import ErrorBanner from '../Common/ErrorBanner';
import FormField from '../Common/FormField';
import FormSheet, { useUnsavedText } from '../Common/FormSheet';
import OnlineButton from '../Common/OnlineButton';
import SegmentedControl from '../Common/SegmentedControl';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useToast } from '../Common/useToast';
import RolePicker from './RolePicker';
import { useInviteActions } from './useInvites';

const INVITE_ROLES = ['member', 'viewer'];

const InviteForm = ({ onLinkCreated, onClose }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const { createInvite } = useInviteActions();
  const [kind, setKind] = useState('email');
  const [role, setRole] = useState('member');
  const { control, formState, handleSubmit } = useForm({ defaultValues: { email: '' } });
  const isEmailInvite = kind === 'email';

  const {
    runAction: runCreate,
    isPending,
    error,
  } = useAsyncAction(
    async (email) => {
      const invite = await createInvite({ kind, role, email });
      onClose();
      if (isEmailInvite) showToast({ tone: 'success', message: t('team.invite.sent', { email }) });
      else onLinkCreated(invite);
    },
    { hasErrorToast: false },
  );
  const submitEmail = handleSubmit(({ email }) => runCreate(normalizeEmail(email)));

  useUnsavedText(formState.isDirty);

  return (
    <>
      <SegmentedControl
        label={t('team.invite.kind')}
        value={kind}
        onChange={setKind}
        options={[
          { value: 'email', label: t('team.invite.byEmail') },
          { value: 'link', label: t('team.invite.byLink') },
        ]}
      />
      {isEmailInvite ? (
        <FormField
          {...getEmailFieldProps(t)}
          control={control}
          name="email"
          label={t('team.invite.email')}
          hint={t('team.invite.emailHint')}
          placeholder={t('team.invite.emailPlaceholder')}
          autoComplete="off"
          autoFocus
          enterKeyHint="done"
        />
      ) : (
        <AppText variant="subtitle">{t('team.invite.linkHint')}</AppText>
      )}
      <RolePicker roles={INVITE_ROLES} value={role} onChange={setRole} />
      <ErrorBanner error={error} area="team" />
      <OnlineButton
        label={isEmailInvite ? t('team.invite.send') : t('team.invite.createLink')}
        isLoading={isPending}
        onPress={isEmailInvite ? submitEmail : () => runCreate()}
      />
    </>
  );
};

const NewInviteSheet = ({ isVisible, onLinkCreated, onClose }) => {
  const { t } = useTranslation();

  return (
    <FormSheet isVisible={isVisible} title={t('team.invite.title')} onClose={onClose}>
      <InviteForm onLinkCreated={onLinkCreated} onClose={onClose} />
    </FormSheet>
  );
};

export default NewInviteSheet;
