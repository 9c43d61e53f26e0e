import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import { TRASH_RETENTION_DAYS } from '../../constants/trash';
import { getProjectTitle } from '../../tools/domain/projectDisplay';
import { useTranslation } from '../../tools/hooks/useTranslation';
import EmptyState from '../Common/EmptyState';
import ErrorBanner from '../Common/ErrorBanner';
import OfflineBanner from '../Common/OfflineBanner';
import QueryFallback from '../Common/QueryFallback';
import Screen from '../Common/Screen';
import SectionLabel from '../Common/SectionLabel';
import SkeletonList from '../Common/SkeletonList';
import SlidingRow from '../Common/SlidingRow';
import { useAsyncAction } from '../Common/useAsyncAction';
import TrashRow from './TrashRow';
import { useTrash } from './useTrash';

const TrashScreen = () => {
  const { t, formatSiteDateTime } = useTranslation();
  const { query, isLoaded, projects, captures, restoreCaptures, restoreProject } = useTrash();
  const { runAction: restoreListedCaptures } = useAsyncAction(() => restoreCaptures(captures));
  const isEmpty = projects.length === 0 && captures.length === 0;

  const header = (
    <>
      <ErrorBanner error={query.error} onRetry={query.refetch} />
      {projects.length > 0 && <SectionLabel label={t('projects.title')} style={styles.section} />}
      {projects.map((project) => (
        <TrashRow
          key={project.id}
          capture={project.cover}
          icon="home-outline"
          title={getProjectTitle(project)}
          detail={t('common.photoCount', { count: project.captureCount })}
          deletedAt={project.deletedAt}
          onRestore={() => restoreProject(project)}
        />
      ))}
      {captures.length > 0 && (
        <SectionLabel
          label={t('common.photoCount', { count: captures.length })}
          actionLabel={captures.length > 1 && t('trash.restoreListed')}
          onAction={restoreListedCaptures}
          style={styles.section}
        />
      )}
    </>
  );

  const renderCapture = ({ item: capture, index }) => (
    <SlidingRow id={capture.id} index={index}>
      <TrashRow
        capture={capture}
        title={capture.caption || t(`grid.${capture.kind}`)}
        detail={formatSiteDateTime(capture.takenAt)}
        deletedAt={capture.deletedAt}
        onRestore={() => restoreCaptures([capture])}
      />
    </SlidingRow>
  );

  const renderContent = () => {
    if (!isEmpty) {
      return (
        <FlashList
          data={captures}
          keyExtractor={(capture) => capture.id}
          renderItem={renderCapture}
          ListHeaderComponent={header}
          onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
          contentContainerStyle={styles.content}
        />
      );
    }
    if (isLoaded) {
      const message = t('trash.empty.message', { count: TRASH_RETENTION_DAYS });
      return <EmptyState icon="trash-outline" title={t('trash.empty.title')} message={message} />;
    }
    const skeleton = (
      <View style={styles.content}>
        <SkeletonList rowCount={4} hasThumbnail />
      </View>
    );
    return (
      <QueryFallback area="trash" error={query.error} onRetry={query.refetch} skeleton={skeleton} />
    );
  };

  return (
    <Screen
      title={t('trash.title')}
      banner={!isEmpty && <OfflineBanner message={t('trash.offline.banner')} />}
    >
      {renderContent()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: spacing.lg },
  section: { marginTop: spacing.sm },
});

export default TrashScreen;
