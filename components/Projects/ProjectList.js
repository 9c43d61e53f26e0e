import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import SectionLabel from '../Common/SectionLabel';
import { usePullToRefresh } from '../Common/usePullToRefresh';
import NearbyProjectCard from './NearbyProjectCard';
import ProjectRow from './ProjectRow';

const ProjectList = ({ projects, nearbyProject, onEndReached }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh();
  const openProject = useCallback(
    (project) => navigation.navigate('Project', { projectId: project.id }),
    [navigation],
  );

  const header = nearbyProject && (
    <View style={styles.header}>
      <NearbyProjectCard project={nearbyProject} onPress={openProject} />
      {projects.length > 0 && <SectionLabel label={t('projects.recent')} />}
    </View>
  );

  return (
    <FlashList
      data={projects}
      keyExtractor={(project) => project.id}
      renderItem={({ item, index }) => (
        <ProjectRow
          project={item}
          isFirst={index === 0}
          isLast={index === projects.length - 1}
          onPress={openProject}
        />
      )}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...refreshProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
});

export default ProjectList;
