import { useNavigation } from '@react-navigation/native';

import { getProject } from '../../tools/database/projects';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../tools/hooks/useTranslation';
import EmptyState from '../Common/EmptyState';
import ErrorState from '../Common/ErrorState';
import Screen from '../Common/Screen';
import SkeletonList from '../Common/SkeletonList';

/** Calls renderProject with the live project, and shows a screen of its own while there is none. */
const ProjectLoader = ({ projectId, renderProject }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { data: project, error, isLoading, retry } = useDatabaseQuery(getProject, { projectId });

  if (project) return renderProject(project);
  return (
    <Screen title="" isScrollable>
      {isLoading && <SkeletonList rowCount={4} hasThumbnail />}
      {error && <ErrorState error={error} onRetry={retry} />}
      {project === null && (
        <EmptyState
          icon="trash-outline"
          title={t('projects.gone.title')}
          message={t('projects.gone.message')}
          actionLabel={t('projects.gone.action')}
          onAction={() => navigation.popTo('Tabs', { screen: 'Projects' })}
        />
      )}
    </Screen>
  );
};

export default ProjectLoader;
