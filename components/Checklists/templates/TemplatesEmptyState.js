import { useTranslation } from '../../../tools/hooks/useTranslation';
import EmptyState from '../../Common/EmptyState';
import FirstPullGate from '../../Common/FirstPullGate';
import SkeletonList from '../../Common/SkeletonList';

const TemplatesEmptyState = () => {
  const { t } = useTranslation();

  return (
    <FirstPullGate skeleton={<SkeletonList rowCount={4} />}>
      <EmptyState
        icon="checkbox-outline"
        title={t('checklists.templates.empty.title')}
        message={t('checklists.templates.empty.message')}
      />
    </FirstPullGate>
  );
};

export default TemplatesEmptyState;
