import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { useTranslation } from '../../tools/hooks/useTranslation';
import EmptyState from '../Common/EmptyState';
import ErrorState from '../Common/ErrorState';

/** The offline, error or loading state of a link query that has no data yet. */
const LinkQueryFallback = ({ error, onRetry, skeleton }) => {
  const { t } = useTranslation();
  const { isOnline } = useConnectivity();

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        iconColor="warning"
        title={t('sharing.offline.title')}
        message={t('sharing.offline.message')}
      />
    );
  }
  return error ? <ErrorState error={error} area="sharing" onRetry={onRetry} /> : skeleton;
};

export default LinkQueryFallback;
