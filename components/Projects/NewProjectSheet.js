import { createProject } from '../../tools/actions/editProjects';
import {
  PROJECT_MAX_LENGTHS,
  buildProjectFormValues,
  parseProjectFormValues,
} from '../../tools/domain/projectForm';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import PromptSheet from '../Common/PromptSheet';
import DuplicateAddressBanner from './DuplicateAddressBanner';

/** Creates a project from an address alone. onCreated receives the project. */
const NewProjectSheet = ({ pin = null, duplicateProps, onCreated, ...sheetProps }) => {
  const session = useSession();
  const { t } = useTranslation();

  const createProjectAtAddress = async (address) => {
    const fields = parseProjectFormValues({ ...buildProjectFormValues(), address, pin });
    await onCreated({ id: await createProject(session, fields), ...fields });
  };

  return (
    <PromptSheet
      label={t('projects.fields.address')}
      placeholder={t('projects.form.addressPlaceholder')}
      autoCapitalize="words"
      autoComplete="street-address"
      enterKeyHint="done"
      maxLength={PROJECT_MAX_LENGTHS.address}
      renderNotice={(address) =>
        address.trim() !== '' && <DuplicateAddressBanner address={address} {...duplicateProps} />
      }
      onSubmit={createProjectAtAddress}
      {...sheetProps}
    />
  );
};

export default NewProjectSheet;
