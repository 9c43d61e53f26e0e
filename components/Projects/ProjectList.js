import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import SectionLabel from '../Common/SectionLabel';
import SlidingRow from '../Common/SlidingRow';
import { useIsTablet } from '../Common/useIsTablet';
import { usePullToRefresh } from '../Common/usePullToRefresh';
import NearbyProjectCard from './NearbyProjectCard';
import ProjectRow from './ProjectRow';
import ProjectTile, { TILE_COLUMN_COUNT, TILE_MARGIN } from './ProjectTile';

const ProjectList = ({ projects, nearbyProject, onEndReached }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh();
  const isTablet = useIsTablet();
  const itemMargin = isTablet ? TILE_MARGIN : 0;
  const openProject = useCallback(
    (project) => navigation.navigate('Project', { projectId: project.id }),
    [navigation],
  );

  const header = nearbyProject && (
    <View style={[styles.header, { marginHorizontal: itemMargin }]}>
      <NearbyProjectCard project={nearbyProject} onPress={openProject} />
      {projects.length > 0 && <SectionLabel label={t('projects.recent')} />}
    </View>
  );

  const renderProject = ({ item: project, index }) => (
    <SlidingRow id={project.id} index={index} isHorizontal={isTablet} style={styles.item}>
      {isTablet ? (
        <ProjectTile project={project} onPress={openProject} />
      ) : (
        <ProjectRow
          project={project}
          isFirst={index === 0}
          isLast={index === projects.length - 1}
          onPress={openProject}
        />
      )}
    </SlidingRow>
  );

  return (
    <FlashList
      data={projects}
      numColumns={isTablet ? TILE_COLUMN_COUNT : 1}
      keyExtractor={(project) => project.id}
      renderItem={renderProject}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingHorizontal: GUTTER - itemMargin }]}
      {...refreshProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  item: { flexGrow: 1 },
});

export default ProjectList;
