import { setPassword, updateProfile } from '../../tools/actions/updateProfile';
import { useRuntime } from '../../tools/hooks/useRuntime';
import { useAccount } from '../../tools/hooks/useStores';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { getDisplayNameFieldProps, getNewPasswordFieldProps } from '../Auth/fieldProps';
import Card from '../Common/Card';
import ListRow from '../Common/ListRow';
import PromptSheet from '../Common/PromptSheet';
import SectionLabel from '../Common/SectionLabel';
import { useSheets } from '../Common/useSheets';
import { useToast } from '../Common/useToast';

const ProfileSection = () => {
  const runtime = useRuntime();
  const showToast = useToast();
  const { t } = useTranslation();
  const { displayName, email, hasPassword } = useAccount((account) => account.user);
  const { openSheet, getSheetProps } = useSheets();

  const savePassword = async (password) => {
    await setPassword(runtime, { password });
    showToast({ tone: 'success', message: t('account.password.saved') });
  };

  return (
    <>
      <SectionLabel label={t('navigation.account')} />
      <Card hasDividers>
        <ListRow
          icon="person-outline"
          title={t('auth.displayName')}
          subtitle={displayName || t('account.notSet')}
          needsNetwork
          onPress={() => openSheet('displayName')}
        />
        <ListRow
          icon="key-outline"
          title={t('auth.password')}
          subtitle={hasPassword ? t('account.password.isSet') : t('account.password.isNotSet')}
          needsNetwork
          onPress={() => openSheet('password')}
        />
      </Card>
      <PromptSheet
        {...getDisplayNameFieldProps(t)}
        {...getSheetProps('displayName')}
        title={t('account.changeName')}
        initialValue={displayName}
        needsNetwork
        onSubmit={(text) => updateProfile(runtime, { displayName: text })}
      />
      <PromptSheet
        {...getNewPasswordFieldProps(t)}
        {...getSheetProps('password')}
        title={hasPassword ? t('account.password.change') : t('account.password.set')}
        subtitle={email}
        label={t('account.password.label')}
        hint={t('auth.passwordHint')}
        errorArea="auth"
        needsNetwork
        onSubmit={savePassword}
      />
    </>
  );
};

export default ProfileSection;
