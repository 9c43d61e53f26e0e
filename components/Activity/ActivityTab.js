import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import { getActivityFeed } from '../../tools/database/activities';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { usePageLimit } from '../../tools/hooks/usePageLimit';
import { useTranslation } from '../../tools/hooks/useTranslation';
import EmptyState from '../Common/EmptyState';
import ErrorState from '../Common/ErrorState';
import FirstPullGate from '../Common/FirstPullGate';
import SectionLabel from '../Common/SectionLabel';
import { useBottomInset } from '../Common/useBottomInset';
import { usePullToRefresh } from '../Common/usePullToRefresh';
import ActivityEntry from './ActivityEntry';
import ActivitySkeleton from './ActivitySkeleton';

const PAGE_SIZE = 300;

const ActivityTab = ({ projectId }) => {
  const { t, formatDayHeading, getLocalDay } = useTranslation();
  const refreshProps = usePullToRefresh();
  const paddingBottom = useBottomInset() + spacing.sm;
  const { limit, loadMore } = usePageLimit(PAGE_SIZE);
  const {
    data: feed,
    error,
    isLoading,
    retry,
  } = useDatabaseQuery(getActivityFeed, { projectId, limit });

  const renderEntry = ({ item: entry, index }) => {
    const day = getLocalDay(entry.at);
    const isFirstOfDay = index === 0 || day !== getLocalDay(feed.entries[index - 1].at);
    return (
      <View>
        {isFirstOfDay && <SectionLabel label={formatDayHeading(day)} style={styles.day} />}
        <ActivityEntry entry={entry} />
      </View>
    );
  };

  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (isLoading) return <ActivitySkeleton />;
  if (feed.entries.length === 0) {
    return (
      <FirstPullGate projectId={projectId} skeleton={<ActivitySkeleton />}>
        <EmptyState
          icon="pulse-outline"
          title={t('activity.empty.title')}
          message={t('activity.empty.message')}
        />
      </FirstPullGate>
    );
  }
  return (
    <FlashList
      data={feed.entries}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => entry.type}
      renderItem={renderEntry}
      onEndReached={() => loadMore(feed.activityCount)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...refreshProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: spacing.sm },
  day: { paddingBottom: spacing.xs },
});

export default ActivityTab;
