import { useState } from 'react';

import { setPassword, updateProfile } from '../../tools/actions/updateProfile';
import { useRuntime } from '../../tools/hooks/useRuntime';
import { useAccount } from '../../tools/hooks/useStores';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { getDisplayNameFieldProps, getNewPasswordFieldProps } from '../Auth/fieldProps';
import Card from '../Common/Card';
import ListRow from '../Common/ListRow';
import PromptSheet from '../Common/PromptSheet';
import SectionLabel from '../Common/SectionLabel';
import { useToast } from '../Common/useToast';

const ProfileSection = () => {
  const runtime = useRuntime();
  const showToast = useToast();
  const { t } = useTranslation();
  const { displayName, email, hasPassword } = useAccount((account) => account.user);
  const [editedField, setEditedField] = useState(null);
  const closeSheet = () => setEditedField(null);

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
          onPress={() => setEditedField('displayName')}
        />
        <ListRow
          icon="key-outline"
          title={t('auth.password')}
          subtitle={hasPassword ? t('account.password.isSet') : t('account.password.isNotSet')}
          needsNetwork
          onPress={() => setEditedField('password')}
        />
      </Card>
      <PromptSheet
        {...getDisplayNameFieldProps(t)}
        isVisible={editedField === 'displayName'}
        title={t('account.changeName')}
        initialValue={displayName}
        needsNetwork
        onSubmit={(text) => updateProfile(runtime, { displayName: text })}
        onClose={closeSheet}
      />
      <PromptSheet
        {...getNewPasswordFieldProps(t)}
        isVisible={editedField === 'password'}
        title={hasPassword ? t('account.password.change') : t('account.password.set')}
        subtitle={email}
        label={t('account.password.label')}
        hint={t('auth.passwordHint')}
        errorArea="auth"
        needsNetwork
        onSubmit={savePassword}
        onClose={closeSheet}
      />
    </>
  );
};

export default ProfileSection;
