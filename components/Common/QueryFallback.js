import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { useTranslation } from '../../tools/hooks/useTranslation';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';

/**
 * The offline, error or loading state of a server query that has no data yet. The offline texts
 * are `<area>.offline.title` and `<area>.offline.message`.
 */
const QueryFallback = ({ area, error, onRetry, skeleton }) => {
  const { t } = useTranslation();
  const { isOnline } = useConnectivity();

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        iconColor="warning"
        title={t(`${area}.offline.title`)}
        message={t(`${area}.offline.message`)}
      />
    );
  }
  return error ? <ErrorState error={error} area={area} onRetry={onRetry} /> : skeleton;
};

export default QueryFallback;
