import { useFirstPull } from '../../tools/hooks/useFirstPull';
import { useTranslation } from '../../tools/hooks/useTranslation';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';

/** Shows an empty state, its children, only once the phone knows that there is nothing to pull. */
const FirstPullGate = ({ projectId, skeleton, children }) => {
  const { t } = useTranslation();
  const { status, error, retry } = useFirstPull(projectId);

  if (status === 'loading') return skeleton;
  if (status === 'failed') return <ErrorState error={error} onRetry={retry} />;
  if (status === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        iconColor="warning"
        title={t('common.notDownloaded.title')}
        message={t('common.notDownloaded.message')}
      />
    );
  }
  return children;
};

export default FirstPullGate;
