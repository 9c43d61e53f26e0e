import { useState } from 'react';

import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from '../Common/Button';
import NewProjectSheet from './NewProjectSheet';
import ProjectPickerSheet from './ProjectPickerSheet';

const OpenMoveSheets = ({ onSelect, onClose, ...pickerProps }) => {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const [search, setSearch] = useState('');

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
      <NewProjectSheet
        isVisible={isCreating}
        title={t('projects.newProject')}
        initialValue={search}
        submitLabel={t('projects.createAndMove')}
        onCreated={onSelect}
        onClose={onClose}
      />
    </>
  );
};

/** Asks which project takes some captures, and can create it. onSelect receives the project. */
const MoveSheets = ({ isVisible, ...sheetProps }) =>
  isVisible ? <OpenMoveSheets {...sheetProps} /> : null;

export default MoveSheets;
