import { findProjectAtAddress } from '../../tools/database/projects';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Banner from '../Common/Banner';

const DuplicateAddressBanner = ({ address, excludedProjectId, onOpenProject }) => {
  const { t } = useTranslation();
  const { data: project } = useDatabaseQuery(findProjectAtAddress, { address, excludedProjectId });

  if (!project) return null;
  return (
    <Banner
      message={t('projects.form.duplicate', { name: project.name })}
      actionLabel={t('projects.form.openDuplicate')}
      onAction={() => onOpenProject(project.id)}
    />
  );
};

export default DuplicateAddressBanner;
