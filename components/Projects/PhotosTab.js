import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, GUTTER, radius, spacing } from '../../constants/theme';
import { countCapturesByDate, listCaptures } from '../../tools/database/captures';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { usePageLimit } from '../../tools/hooks/usePageLimit';
import { usePermission } from '../../tools/hooks/usePermission';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from '../Common/Button';
import EmptyState from '../Common/EmptyState';
import ErrorState from '../Common/ErrorState';
import FirstPullGate from '../Common/FirstPullGate';
import { useFooterPadding } from '../Common/Footer';
import OfflineBanner from '../Common/OfflineBanner';
import { usePullToRefresh } from '../Common/usePullToRefresh';
import CaptureGrid from '../Grid/CaptureGrid';
import GridSkeleton from '../Grid/GridSkeleton';
import SelectionBar from '../Selection/SelectionBar';
import PhotoFilters, { NO_FILTERS } from './PhotoFilters';
import ProjectNotices from './ProjectNotices';

const PAGE_SIZE = 120;

const PhotosTab = ({ project, selection, onImport, onScroll }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { database, teamId } = useSession();
  const canEdit = usePermission('edit');
  const canCapture = usePermission('capture');
  const refreshProps = usePullToRefresh();
  const [filters, setFilters] = useState(NO_FILTERS);
  const { limit, loadMore } = usePageLimit(PAGE_SIZE);
  const projectId = project.id;
  const query = useDatabaseQuery(listCaptures, { projectId, ...filters, limit });
  const { data: countsByDate } = useDatabaseQuery(countCapturesByDate, { projectId, ...filters });
  const buttonBottom = useFooterPadding();
  const aboveButtonStyle = canCapture && { paddingBottom: buttonBottom + CONTROL_HEIGHT };

  const openCapture = useCallback(
    (capture) => navigation.navigate('Capture', { captureId: capture.id, projectId, ...filters }),
    [filters, navigation, projectId],
  );

  // The grid holds only the pages scrolled so far, so this reads every match.
  const selectMatching = async (siteDate) =>
    selection.toggleCaptures(
      await listCaptures(database, { teamId, projectId, ...filters, siteDate }),
    );

  const renderContent = () => {
    if (query.error) {
      return <ErrorState error={query.error} onRetry={query.retry} style={aboveButtonStyle} />;
    }
    if (query.isLoading) return <GridSkeleton />;
    if (query.data.length > 0) {
      return (
        <CaptureGrid
          captures={query.data}
          countsByDate={countsByDate}
          selectedIds={selection.selectedIds}
          onPressCapture={selection.isSelecting ? selection.toggleCapture : openCapture}
          onLongPressCapture={canEdit ? selection.toggleCapture : undefined}
          onSelectDate={selectMatching}
          ListHeaderComponent={<ProjectNotices project={project} />}
          onEndReached={() => loadMore(query.data.length)}
          onScroll={onScroll}
          contentContainerStyle={{ paddingBottom: buttonBottom + CONTROL_HEIGHT + spacing.lg }}
          {...refreshProps}
        />
      );
    }
    if (filters.area || filters.stage) {
      return (
        <EmptyState
          icon="funnel-outline"
          title={t('projects.noFilteredPhotos')}
          style={aboveButtonStyle}
        />
      );
    }
    return (
      <FirstPullGate projectId={projectId} skeleton={<GridSkeleton />}>
        <ProjectNotices project={project} />
        <EmptyState
          icon="camera-outline"
          title={t('projects.noPhotos')}
          message={canCapture ? t('projects.noPhotosMessage') : t('projects.noPhotosViewerMessage')}
          style={aboveButtonStyle}
        >
          {canCapture && (
            <Button
              variant="outline"
              icon="images-outline"
              label={t('importing.action')}
              onPress={onImport}
            />
          )}
        </EmptyState>
      </FirstPullGate>
    );
  };

  return (
    <View style={styles.tab}>
      <OfflineBanner style={styles.offlineBanner} />
      <PhotoFilters projectId={projectId} filters={filters} onChange={setFilters} />
      {renderContent()}
      {selection.isSelecting && (
        <SelectionBar selection={selection} onSelectAll={() => selectMatching(null)} />
      )}
      {canCapture && !selection.isSelecting && (
        <Button
          icon="camera"
          label={t('projects.takePhoto')}
          onPress={() => navigation.navigate('ProjectCamera', { projectId })}
          style={[styles.cameraButton, { bottom: buttonBottom }]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tab: { flex: 1 },
  offlineBanner: { marginHorizontal: 0, marginBottom: 0, borderRadius: 0 },
  cameraButton: {
    position: 'absolute',
    right: GUTTER,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.pill,
    boxShadow: '0 4px 14px #01091440',
  },
});

export default PhotosTab;
