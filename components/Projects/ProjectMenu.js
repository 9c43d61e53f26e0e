import { useNavigation } from '@react-navigation/native';

import { getProjectTitle } from '../../tools/domain/projectDisplay';
import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ActionSheet from '../Common/ActionSheet';
import { useSheets } from '../Common/useSheets';
import MergeSheets from '../Merge/MergeSheets';
import { useKeepOffline } from '../Storage/useKeepOffline';
import ProjectDetailsSheet from './ProjectDetailsSheet';
import { useProjectActions } from './useProjectActions';

const ProjectMenu = ({ project, isVisible, onClose, onImport, onSelectPhotos }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const canEdit = usePermission('edit');
  const canCapture = usePermission('capture');
  const canMerge = usePermission('mergeProjects');
  const canDelete = usePermission('deleteProject');
  const { archiveProject, reopenProject, moveToTrash, openDirections } = useProjectActions(project);
  const { isKeptOffline, keepOffline, stopKeepingOffline } = useKeepOffline(project.id);
  const { openSheet, getSheetProps } = useSheets();
  const isActive = project.status === 'active';
  const hasLocation = Boolean(project.address) || project.lat !== null;
  const openRoute = (name) => navigation.navigate(name, { projectId: project.id });

  const actions = [
    canEdit &&
      onSelectPhotos && {
        icon: 'checkmark-circle-outline',
        label: t('selection.start'),
        onPress: onSelectPhotos,
      },
    canCapture && { icon: 'images-outline', label: t('importing.title'), onPress: onImport },
    {
      icon: 'document-attach-outline',
      label: t('attachments.title'),
      onPress: () => openRoute('ProjectFiles'),
    },
    {
      icon: 'information-circle-outline',
      label: t('projects.menu.details'),
      startsGroup: true,
      onPress: () => openSheet('details'),
    },
    canEdit && {
      icon: 'create-outline',
      label: t('projects.editProject'),
      onPress: () => openRoute('ProjectForm'),
    },
    hasLocation && {
      icon: 'navigate-outline',
      label: t('projects.menu.directions'),
      onPress: openDirections,
    },
    isKeptOffline
      ? { icon: 'cloud-done-outline', label: t('storage.kept.stop'), onPress: stopKeepingOffline }
      : { icon: 'cloud-download-outline', label: t('storage.kept.start'), onPress: keepOffline },
    {
      icon: 'download-outline',
      label: t('projects.share.export'),
      needsNetwork: true,
      onPress: () => openRoute('Exports'),
    },
    canEdit && {
      icon: 'archive-outline',
      label: isActive ? t('projects.menu.archive') : t('projects.menu.reopen'),
      startsGroup: true,
      onPress: isActive ? archiveProject : reopenProject,
    },
    canMerge && {
      icon: 'git-merge-outline',
      label: t('merge.action'),
      needsNetwork: true,
      onPress: () => openSheet('merge'),
    },
    canDelete && {
      icon: 'trash-outline',
      label: t('projects.menu.delete'),
      isDanger: true,
      onPress: moveToTrash,
    },
  ];

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        title={getProjectTitle(project)}
        actions={actions}
      />
      <ProjectDetailsSheet project={project} {...getSheetProps('details')} />
      <MergeSheets project={project} {...getSheetProps('merge')} />
    </>
  );
};

export default ProjectMenu;
