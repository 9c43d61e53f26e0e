import { useNavigation } from '@react-navigation/native';

import { getProject } from '../../tools/database/projects';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../tools/hooks/useTranslation';
import FallbackScreen from '../Common/FallbackScreen';

/**
 * Calls renderProject with the live project, and shows a screen of its own while there is none.
 * `skeleton` replaces that screen while the project loads.
 */
const ProjectLoader = ({ projectId, skeleton, renderProject }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const query = useDatabaseQuery(getProject, { projectId });

  if (query.data) return renderProject(query.data);
  if (query.isLoading && skeleton) return skeleton;
  return (
    <FallbackScreen
      query={query}
      goneTitle={t('projects.gone.title')}
      goneMessage={t('projects.gone.message')}
      goneAction={{
        actionLabel: t('projects.gone.action'),
        onAction: () => navigation.popTo('Tabs', { screen: 'Projects' }),
      }}
    />
  );
};

export default ProjectLoader;
