import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Banner from '../Common/Banner';
import EmptyState from '../Common/EmptyState';
import ErrorBanner from '../Common/ErrorBanner';
import QueryFallback from '../Common/QueryFallback';
import SkeletonList from '../Common/SkeletonList';
import { useIsShortWindow } from '../Common/useIsShortWindow';

const CompactFallback = ({ isEmpty, error, onRetry }) => {
  const { t } = useTranslation();
  const { isOnline } = useConnectivity();

  if (isEmpty) {
    return (
      <AppText variant="detail" isCentered>
        {t('exports.empty.message')}
      </AppText>
    );
  }
  if (!isOnline)
    return <Banner icon="cloud-offline-outline" message={t('exports.offline.title')} />;
  if (error) return <ErrorBanner error={error} area="exports" onRetry={onRetry} />;
  return <SkeletonList rowCount={1} />;
};

/** The export list's empty, offline, error or loading state, in the room below the options. */
const ExportListFallback = ({ isEmpty, error, onRetry }) => {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();

  if (isShortWindow) return <CompactFallback isEmpty={isEmpty} error={error} onRetry={onRetry} />;
  if (isEmpty) {
    return (
      <EmptyState
        icon="archive-outline"
        title={t('exports.empty.title')}
        message={t('exports.empty.message')}
      />
    );
  }
  return (
    <QueryFallback
      area="exports"
      error={error}
      onRetry={onRetry}
      skeleton={<SkeletonList rowCount={2} />}
    />
  );
};

export default ExportListFallback;
