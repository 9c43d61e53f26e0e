import { useNavigation } from '@react-navigation/native';

import { useTranslation } from '../../tools/hooks/useTranslation';
import EmptyState from '../Common/EmptyState';
import ErrorState from '../Common/ErrorState';
import Screen from '../Common/Screen';
import SkeletonList from '../Common/SkeletonList';

/** The screen of a checklist or template whose `query` is loading, failed or found nothing. */
const FallbackScreen = ({ query, goneTitle, goneMessage }) => {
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
          actionLabel={t('checklists.gone.action')}
          onAction={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
};

export default FallbackScreen;
