import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { GUTTER, radius, spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import EmptyState from '../Common/EmptyState';
import ErrorState from '../Common/ErrorState';
import FirstPullGate from '../Common/FirstPullGate';
import Screen from '../Common/Screen';
import Skeleton from '../Common/Skeleton';

const CaptureSkeleton = () => (
  <View>
    <Skeleton width="100%" height={300} borderRadius={0} />
    <View style={styles.details}>
      <Skeleton width="100%" height={72} borderRadius={radius.md} />
      <Skeleton width="70%" height={32} borderRadius={radius.pill} />
      <Skeleton width="50%" height={18} />
      <Skeleton width="60%" height={18} />
    </View>
  </View>
);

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

  return <Screen title="">{renderState()}</Screen>;
};

const styles = StyleSheet.create({
  details: { gap: spacing.lg, padding: GUTTER },
});

export default CaptureFallback;
