import { useState } from 'react';

import { listChecklists } from '../../tools/database/checklists';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from '../Common/Button';
import CardList from '../Common/CardList';
import EmptyState from '../Common/EmptyState';
import ErrorState from '../Common/ErrorState';
import FirstPullGate from '../Common/FirstPullGate';
import SkeletonList from '../Common/SkeletonList';
import { usePullToRefresh } from '../Common/usePullToRefresh';
import AddChecklistSheet from './AddChecklistSheet';
import ChecklistCard from './ChecklistCard';

const ChecklistsTab = ({ projectId }) => {
  const { t } = useTranslation();
  const canEdit = usePermission('edit');
  const refreshProps = usePullToRefresh();
  const [isAdding, setIsAdding] = useState(false);
  const {
    data: checklists,
    error,
    isLoading,
    retry,
  } = useDatabaseQuery(listChecklists, { projectId });

  const renderEmptyList = () => {
    const skeleton = <SkeletonList rowCount={3} />;
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (isLoading) return skeleton;
    return (
      <FirstPullGate projectId={projectId} skeleton={skeleton}>
        <EmptyState
          icon="checkbox-outline"
          title={t('checklists.empty.title')}
          message={t(canEdit ? 'checklists.empty.message' : 'checklists.empty.viewerMessage')}
        />
      </FirstPullGate>
    );
  };

  return (
    <>
      <CardList
        data={checklists}
        renderCard={(checklist) => <ChecklistCard checklist={checklist} />}
        ListEmptyComponent={renderEmptyList()}
        footer={
          canEdit && (
            <Button
              label={t('checklists.add.title')}
              icon="add"
              onPress={() => setIsAdding(true)}
            />
          )
        }
        {...refreshProps}
      />
      {isAdding && <AddChecklistSheet projectId={projectId} onClose={() => setIsAdding(false)} />}
    </>
  );
};

export default ChecklistsTab;
