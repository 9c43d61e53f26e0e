import { useAccount } from '../../tools/hooks/useStores';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import Card from '../Common/Card';
import ConfirmSheet from '../Common/ConfirmSheet';
import ListRow from '../Common/ListRow';
import OnlineButton from '../Common/OnlineButton';
import Screen from '../Common/Screen';
import SectionLabel from '../Common/SectionLabel';
import SwitchRow from '../Common/SwitchRow';
import DeleteTeamsSheet from './DeleteTeamsSheet';
import NewAdminSheet from './NewAdminSheet';
import { useAccountDeletion } from './useAccountDeletion';

const DeleteAccountScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const email = useAccount((account) => account.user?.email);
  const deletion = useAccountDeletion();
  const { step, teams, unsentCount, closeStep, requestDeletion } = deletion;

  return (
    <Screen
      title={t('account.deletion.title')}
      subtitle={email}
      isScrollable
      footer={
        <OnlineButton
          variant="danger"
          label={t('account.deletion.action')}
          isDisabled={!deletion.isDiscardAccepted}
          onPress={deletion.startDeletion}
        />
      }
    >
      {unsentCount > 0 && (
        <>
          <Banner
            icon="time-outline"
            title={t('account.deletion.unsentTitle', { count: unsentCount })}
            message={t('account.deletion.unsentMessage')}
          >
            <Button
              variant="outline"
              label={t('account.deletion.openUploads')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Uploads' })}
            />
          </Banner>
          <Card>
            <SwitchRow
              title={t('account.deletion.discard')}
              subtitle={t('account.deletion.discardHint')}
              value={deletion.isDiscardAccepted}
              onValueChange={deletion.setDiscardAccepted}
            />
          </Card>
        </>
      )}
      <SectionLabel label={t('account.deletion.removed')} />
      <Card hasDividers>
        <ListRow
          icon="person-outline"
          iconColor="danger"
          title={t('account.deletion.removedProfile')}
        />
        <ListRow
          icon="people-outline"
          iconColor="danger"
          title={t('account.deletion.removedAccess')}
        />
        <ListRow
          icon="phone-portrait-outline"
          iconColor="danger"
          title={t('account.deletion.removedLocal')}
        />
      </Card>
      <SectionLabel label={t('account.deletion.kept')} />
      <Card>
        <ListRow
          icon="images-outline"
          iconColor="success"
          title={t('account.deletion.keptCaptures')}
          subtitle={t('account.deletion.keptHint')}
        />
      </Card>
      <ConfirmSheet
        isVisible={step === 'confirmAccount'}
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage', { email })}
        confirmLabel={t('account.deletion.confirm')}
        errorArea="account"
        needsNetwork
        onConfirm={requestDeletion}
        onClose={closeStep}
      />
      {step === 'chooseAdmin' && (
        <NewAdminSheet
          key={teams[0].id}
          team={teams[0]}
          onPromoted={requestDeletion}
          onClose={closeStep}
        />
      )}
      {step === 'confirmTeams' && (
        <DeleteTeamsSheet
          teams={teams}
          onConfirm={() => requestDeletion({ deleteTeams: true })}
          onClose={closeStep}
        />
      )}
    </Screen>
  );
};

export default DeleteAccountScreen;
