import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { GUTTER, radius, spacing } from '../../constants/theme';
import { listProjects, listProjectsByDistance } from '../../tools/database/projects';
import { getProjectSubtitle, getProjectTitle } from '../../tools/domain/projectDisplay';
import { getDistanceFromPosition } from '../../tools/domain/projectSuggestion';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { usePageLimit } from '../../tools/hooks/usePageLimit';
import { useTranslation } from '../../tools/hooks/useTranslation';
import EmptyState from '../Common/EmptyState';
import ErrorState from '../Common/ErrorState';
import RadioRow from '../Common/RadioRow';
import SearchField from '../Common/SearchField';
import Sheet from '../Common/Sheet';
import SkeletonList from '../Common/SkeletonList';
import CaptureImage from '../Grid/CaptureImage';

const PAGE_SIZE = 30;

const ProjectOptions = ({
  position,
  status,
  selectedProjectId,
  excludedProjectId,
  onSearchChange,
  onSelect,
}) => {
  const { t, formatDistance } = useTranslation();
  const [search, setSearch] = useState('');
  // Later fixes are ignored, so that rows do not reorder under the user's thumb.
  const [origin] = useState(position);
  const { limit, loadMore } = usePageLimit(PAGE_SIZE);
  const {
    data: projects = [],
    isLoading,
    error,
    retry,
  } = useDatabaseQuery(origin ? listProjectsByDistance : listProjects, {
    lat: origin?.lat,
    lng: origin?.lng,
    status,
    search,
    limit,
  });

  const changeSearch = (text) => {
    setSearch(text);
    onSearchChange?.(text);
  };

  const renderProject = ({ item: project }) => {
    const distanceM = getDistanceFromPosition(project, origin);
    return (
      <RadioRow
        title={getProjectTitle(project)}
        subtitle={getProjectSubtitle(project)}
        subtitleLineCount={1}
        value={distanceM !== null && formatDistance(distanceM)}
        leading={<CaptureImage capture={project.cover} icon="home-outline" style={styles.cover} />}
        isSelected={project.id === selectedProjectId}
        hasMark={Boolean(selectedProjectId)}
        onPress={() => onSelect(project)}
      />
    );
  };

  const renderEmptyList = () => {
    if (isLoading) return <SkeletonList hasThumbnail style={styles.skeleton} />;
    if (error) return <ErrorState error={error} onRetry={retry} />;
    return (
      <EmptyState
        icon="search-outline"
        title={t('camera.picker.noMatch')}
        message={search && t('projects.noMatch.message')}
      />
    );
  };

  return (
    <>
      <View style={styles.search}>
        <SearchField
          value={search}
          onChangeText={changeSearch}
          placeholder={t('camera.picker.search')}
        />
      </View>
      <FlatList
        data={projects.filter(({ id }) => id !== excludedProjectId)}
        renderItem={renderProject}
        ListEmptyComponent={renderEmptyList()}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={() => loadMore(projects.length)}
      />
    </>
  );
};

/**
 * Lists the active projects, nearest first when position is given, or else those with `status`. It
 * closes itself on a choice.
 */
const ProjectPickerSheet = ({ isVisible, title, footer, onClose, onSelect, ...listProps }) => (
  <Sheet
    isVisible={isVisible}
    title={title}
    footer={footer}
    onClose={onClose}
    isTall
    isPadded={false}
    isScrollable={false}
  >
    <ProjectOptions
      {...listProps}
      onSelect={(project) => {
        onClose();
        onSelect(project);
      }}
    />
  </Sheet>
);

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
  skeleton: { marginHorizontal: GUTTER },
  cover: { width: 44, height: 44, borderRadius: radius.sm },
});

export default ProjectPickerSheet;
