import { useState } from 'react';

import maxLengths from '../../constants/maxLengths.json';
import { createProject } from '../../tools/actions/editProjects';
import { isAccuratePosition } from '../../tools/domain/distance';
import { buildProjectFormValues, parseProjectFormValues } from '../../tools/domain/projectForm';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from '../Common/Button';
import PromptSheet from '../Common/PromptSheet';
import DuplicateAddressBanner from '../Projects/DuplicateAddressBanner';
import ProjectPickerSheet from '../Projects/ProjectPickerSheet';

/** visibleSheet is 'picker', 'address' or null. */
const ProjectSheets = ({ visibleSheet, suggestion, position, onChangeSheet }) => {
  const session = useSession();
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  const closeSheet = () => {
    setSearchText('');
    onChangeSheet(null);
  };

  const createProjectAtAddress = async (address) => {
    const pin = isAccuratePosition(position) ? position : null;
    const fields = parseProjectFormValues({ ...buildProjectFormValues(), address, pin });
    suggestion.chooseProject(await createProject(session, fields));
  };

  const chooseExistingProject = (projectId) => {
    closeSheet();
    suggestion.chooseProject(projectId);
  };

  const renderDuplicateBanner = (address) =>
    address.trim() !== '' && (
      <DuplicateAddressBanner
        address={address}
        actionLabel={t('camera.newProject.useExisting')}
        onSelectProject={chooseExistingProject}
      />
    );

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
      <PromptSheet
        isVisible={visibleSheet === 'address'}
        title={t('camera.newProject.title')}
        subtitle={t('camera.newProject.subtitle')}
        label={t('camera.newProject.address')}
        initialValue={searchText}
        submitLabel={t('camera.newProject.submit')}
        autoCapitalize="words"
        autoComplete="street-address"
        enterKeyHint="done"
        maxLength={maxLengths.ProjectCreateRequest.address}
        renderNotice={renderDuplicateBanner}
        onSubmit={createProjectAtAddress}
        onClose={closeSheet}
      />
    </>
  );
};

export default ProjectSheets;
