import { useState } from 'react';

import { isAccuratePosition } from '../../tools/domain/distance';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from '../Common/Button';
import NewProjectSheet from '../Projects/NewProjectSheet';
import ProjectPickerSheet from '../Projects/ProjectPickerSheet';

/** visibleSheet is 'picker', 'address' or null. */
const ProjectSheets = ({ visibleSheet, suggestion, position, onChangeSheet }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  const closeSheet = () => {
    setSearchText('');
    onChangeSheet(null);
  };

  const chooseExistingProject = (projectId) => {
    closeSheet();
    suggestion.chooseProject(projectId);
  };

  return (
    <>
      <ProjectPickerSheet
        isVisible={visibleSheet === 'picker'}
        title={t('camera.picker.title')}
        position={position}
        selectedProjectId={suggestion.project?.id}
        footer={
          <Button
            variant="outline"
            icon="add"
            label={t('camera.newProject.action')}
            onPress={() => onChangeSheet('address')}
          />
        }
        onSearchChange={setSearchText}
        onSelect={(project) => suggestion.chooseProject(project.id)}
        onClose={closeSheet}
      />
      <NewProjectSheet
        isVisible={visibleSheet === 'address'}
        title={t('camera.newProject.title')}
        subtitle={t('camera.newProject.subtitle')}
        initialValue={searchText}
        submitLabel={t('camera.newProject.submit')}
        pin={isAccuratePosition(position) ? position : null}
        duplicateProps={{
          actionLabel: t('camera.newProject.useExisting'),
          onSelectProject: chooseExistingProject,
        }}
        onCreated={(project) => suggestion.chooseProject(project.id)}
        onClose={closeSheet}
      />
    </>
  );
};

export default ProjectSheets;
