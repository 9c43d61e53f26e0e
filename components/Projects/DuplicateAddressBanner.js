import { findProjectAtAddress } from '../../tools/database/projects';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Banner from '../Common/Banner';

const DuplicateAddressBanner = ({ address, excludedProjectId, actionLabel, onSelectProject }) => {
  const { t } = useTranslation();
  const { data: project } = useDatabaseQuery(findProjectAtAddress, { address, excludedProjectId });

  if (!project) return null;
  return (
    <Banner
      message={t('projects.form.duplicate', { name: project.name })}
      actionLabel={actionLabel}
      onAction={() => onSelectProject(project.id)}
    />
  );
};

export default DuplicateAddressBanner;
