import { signOut, signOutOtherDevices } from '../../tools/actions/signOut';
import { useRuntime } from '../../tools/hooks/useRuntime';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { useUnsentCount } from '../../tools/hooks/useUploadQueue';
import Banner from '../Common/Banner';
import Card from '../Common/Card';
import ConfirmSheet from '../Common/ConfirmSheet';
import ListRow from '../Common/ListRow';
import { useSheets } from '../Common/useSheets';
import { useToast } from '../Common/useToast';

const SignOutSection = () => {
  const runtime = useRuntime();
  const session = useSession();
  const showToast = useToast();
  const { t } = useTranslation();
  const unsentCount = useUnsentCount();
  const { openSheet, getSheetProps } = useSheets();

  const confirmOtherDevices = async () => {
    await signOutOtherDevices(session);
    showToast({ tone: 'success', message: t('account.signOutOthers.done') });
  };

  return (
    <>
      <Card hasDividers>
        <ListRow
          icon="phone-portrait-outline"
          title={t('account.signOutOthers.action')}
          needsNetwork
          onPress={() => openSheet('otherDevices')}
        />
        <ListRow
          icon="log-out-outline"
          title={t('account.signOut.action')}
          onPress={() => openSheet('thisDevice')}
        />
      </Card>
      <ConfirmSheet
        {...getSheetProps('otherDevices')}
        title={t('account.signOutOthers.title')}
        message={t('account.signOutOthers.message')}
        confirmLabel={t('account.signOutOthers.confirm')}
        needsNetwork
        onConfirm={confirmOtherDevices}
      />
      <ConfirmSheet
        {...getSheetProps('thisDevice')}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}
        onConfirm={() => signOut(runtime)}
      >
        {unsentCount > 0 && (
          <Banner
            icon="time-outline"
            message={t('account.signOut.unsent', { count: unsentCount })}
          />
        )}
      </ConfirmSheet>
    </>
  );
};

export default SignOutSection;
