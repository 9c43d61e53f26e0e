import { useNavigation } from '@react-navigation/native';

import { useTranslation } from '../../tools/hooks/useTranslation';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import Screen from './Screen';
import SkeletonList from './SkeletonList';

/** The screen of a record whose `query` is loading, failed or found nothing. */
const FallbackScreen = ({ query, goneTitle, goneMessage, goneAction }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();

  return (
    <Screen title="" isScrollable>
      {query.isLoading && <SkeletonList rowCount={6} />}
      {query.error && <ErrorState error={query.error} onRetry={query.retry} />}
      {query.data === null && (
        <EmptyState
          icon="trash-outline"
          title={goneTitle}
          message={goneMessage}
          actionLabel={t('common.goBack')}
          onAction={() => navigation.goBack()}
          {...goneAction}
        />
      )}
    </Screen>
  );
};

export default FallbackScreen;
