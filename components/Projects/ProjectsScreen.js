import { StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from '../Common/Button';
import Chip from '../Common/Chip';
import ChipRow from '../Common/ChipRow';
import EmptyState from '../Common/EmptyState';
import ErrorState from '../Common/ErrorState';
import FirstPullGate from '../Common/FirstPullGate';
import OfflineBanner from '../Common/OfflineBanner';
import Screen from '../Common/Screen';
import SearchField from '../Common/SearchField';
import ProjectList from './ProjectList';
import ProjectsSkeleton from './ProjectsSkeleton';
import { useProjectList } from './useProjectList';

const ProjectsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const canEdit = usePermission('edit');
  const list = useProjectList();
  const { counts, search, status } = list;
  const hasProjects = counts?.active > 0 || counts?.archived > 0;
  const otherStatus = status === 'active' ? 'archived' : 'active';
  const openForm = () => navigation.navigate('ProjectForm');

  const renderContent = () => {
    if (list.error) return <ErrorState error={list.error} onRetry={list.retry} />;
    if (list.isLoading) return <ProjectsSkeleton />;
    if (!hasProjects) {
      return (
        <FirstPullGate skeleton={<ProjectsSkeleton />}>
          <EmptyState
            icon="home-outline"
            title={canEdit ? t('projects.empty.title') : t('projects.empty.viewerTitle')}
            message={canEdit ? t('projects.empty.message') : t('projects.empty.viewerMessage')}
            actionLabel={canEdit && t('projects.newProject')}
            actionIcon="add"
            onAction={openForm}
          />
        </FirstPullGate>
      );
    }
    if (list.projects.length > 0 || list.nearbyProject) {
      return (
        <ProjectList
          projects={list.projects}
          nearbyProject={list.nearbyProject}
          onEndReached={list.loadMore}
        />
      );
    }
    return search ? (
      <EmptyState
        icon="search-outline"
        isAboveKeyboard
        title={t('projects.noMatch.title')}
        message={t('projects.noMatch.message')}
      >
        {counts[otherStatus] > 0 && (
          <Button
            variant="outline"
            label={t(`projects.noMatch.searchIn.${otherStatus}`)}
            onPress={() => list.setStatus(otherStatus)}
          />
        )}
      </EmptyState>
    ) : (
      <EmptyState
        icon="archive-outline"
        title={t(`projects.noneWithStatus.${status}`)}
        message={t('projects.noneWithStatus.message')}
      />
    );
  };

  return (
    <Screen
      title={t('projects.title')}
      isLargeTitle
      isFullWidth
      banner={<OfflineBanner />}
      actions={
        canEdit &&
        hasProjects && (
          <Button
            icon="add"
            label={t('projects.new')}
            aria-label={t('projects.newProject')}
            isCompact
            onPress={openForm}
          />
        )
      }
    >
      {hasProjects && (
        <>
          <View style={styles.inset}>
            <SearchField
              value={search}
              onChangeText={list.setSearch}
              placeholder={t('projects.search')}
            />
          </View>
          <ChipRow>
            <Chip
              label={t('projects.activeFilter', { count: counts.active })}
              isSelected={status === 'active'}
              onPress={() => list.setStatus('active')}
            />
            <Chip
              label={t('projects.archivedFilter')}
              isSelected={status === 'archived'}
              onPress={() => list.setStatus('archived')}
            />
          </ChipRow>
        </>
      )}
      {renderContent()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  inset: { paddingHorizontal: GUTTER, paddingVertical: spacing.xs },
});

export default ProjectsScreen;
