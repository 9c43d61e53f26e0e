import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';

import { deleteProject, restoreProject, updateProject } from '../../tools/actions/editProjects';
import { buildDirectionsUrl } from '../../tools/domain/buildDirectionsUrl';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useToast } from '../Common/useToast';

export const useProjectActions = (project) => {
  const navigation = useNavigation();
  const session = useSession();
  const showToast = useToast();
  const { t } = useTranslation();
  const projectId = project.id;

  const { runAction: updateFields } = useAsyncAction((fields) =>
    updateProject(session, { projectId, fields }),
  );
  const reopenProject = () => updateFields({ status: 'active' });

  const archiveProject = async () => {
    if (await updateFields({ status: 'archived' })) {
      showToast({ message: t('projects.archivedToast'), onUndo: reopenProject });
    }
  };

  const { runAction: undoDeletion } = useAsyncAction(() => restoreProject(session, { project }));
  const { runAction: moveToTrash } = useAsyncAction(async () => {
    navigation.goBack();
    await deleteProject(session, { projectId });
    showToast({ message: t('projects.deletedToast'), onUndo: undoDeletion });
  });

  const { runAction: openDirections } = useAsyncAction(() =>
    session.services.sharing.openUrl(buildDirectionsUrl(project, Platform.OS)),
  );

  return { updateFields, archiveProject, reopenProject, moveToTrash, openDirections };
};
