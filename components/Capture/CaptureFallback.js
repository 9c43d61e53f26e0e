import { useNavigation } from '@react-navigation/native';

import { useTranslation } from '../../tools/hooks/useTranslation';
import EmptyState from '../Common/EmptyState';
import ErrorState from '../Common/ErrorState';
import FirstPullGate from '../Common/FirstPullGate';
import Screen from '../Common/Screen';
import CaptureSkeleton from './CaptureSkeleton';

/** The whole screen for a capture that is loading, failed to load, is not downloaded or is gone. */
const CaptureFallback = ({ query: { isLoading, error, retry }, projectId }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();

  const renderState = () => {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (isLoading) return <CaptureSkeleton />;
    return (
      <FirstPullGate projectId={projectId} skeleton={<CaptureSkeleton />}>
        <EmptyState
          icon="trash-outline"
          title={t('capture.missing.title')}
          message={t('capture.missing.message')}
          actionLabel={t('common.goBack')}
          onAction={() => navigation.goBack()}
        />
      </FirstPullGate>
    );
  };

  return (
    <Screen title="" isFullWidth>
      {renderState()}
    </Screen>
  );
};

export default CaptureFallback;
