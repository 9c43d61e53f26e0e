import { useState } from 'react';

import { createProject } from '../../tools/actions/editProjects';
import {
  PROJECT_MAX_LENGTHS,
  buildProjectFormValues,
  parseProjectFormValues,
} from '../../tools/domain/projectForm';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from '../Common/Button';
import PromptSheet from '../Common/PromptSheet';
import DuplicateAddressBanner from './DuplicateAddressBanner';
import ProjectPickerSheet from './ProjectPickerSheet';

const OpenMoveSheets = ({ onSelect, onClose, ...pickerProps }) => {
  const session = useSession();
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const [search, setSearch] = useState('');

  const selectNewProject = async (address) => {
    const fields = parseProjectFormValues({ ...buildProjectFormValues(), address });
    await onSelect({ id: await createProject(session, fields), ...fields });
  };

  return (
    <>
      <ProjectPickerSheet
        {...pickerProps}
        isVisible={!isCreating}
        footer={
          <Button
            variant="outline"
            icon="add"
            label={t('projects.newProject')}
            onPress={() => setIsCreating(true)}
          />
        }
        onSearchChange={setSearch}
        onSelect={onSelect}
        onClose={onClose}
      />
      <PromptSheet
        isVisible={isCreating}
        title={t('projects.newProject')}
        label={t('projects.fields.address')}
        placeholder={t('projects.form.addressPlaceholder')}
        initialValue={search}
        submitLabel={t('projects.createAndMove')}
        autoCapitalize="words"
        autoComplete="street-address"
        enterKeyHint="done"
        maxLength={PROJECT_MAX_LENGTHS.address}
        renderNotice={(address) =>
          address.trim() !== '' && <DuplicateAddressBanner address={address} />
        }
        onSubmit={selectNewProject}
        onClose={onClose}
      />
    </>
  );
};

/** Asks which project takes some captures, and can create it. onSelect receives the project. */
const MoveSheets = ({ isVisible, ...sheetProps }) =>
  isVisible ? <OpenMoveSheets {...sheetProps} /> : null;

export default MoveSheets;
