import { useRuntime } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';
import EmptyState from '../Common/EmptyState';
import Screen from '../Common/Screen';
import { useAsyncAction } from '../Common/useAsyncAction';

/** Shown while secure storage can't be read, which is not the same as being signed out. */
const LockedScreen = () => {
  const runtime = useRuntime();
  const { t } = useTranslation();
  const { runAction } = useAsyncAction(() => runtime.openSavedAccount());

  return (
    <Screen>
      <EmptyState
        icon="lock-closed-outline"
        title={t('auth.locked.title')}
        message={t('auth.locked.message')}
        actionLabel={t('common.retry')}
        onAction={runAction}
      />
    </Screen>
  );
};

export default LockedScreen;
