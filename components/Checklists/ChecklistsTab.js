import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import { listChecklists } from '../../tools/database/checklists';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from '../Common/Button';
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
    <View style={styles.container}>
      <FlatList
        data={checklists}
        renderItem={({ item }) => <ChecklistCard checklist={item} />}
        ListEmptyComponent={renderEmptyList()}
        contentContainerStyle={styles.list}
        {...refreshProps}
      />
      {canEdit && (
        <View style={styles.footer}>
          <Button label={t('checklists.add.title')} icon="add" onPress={() => setIsAdding(true)} />
        </View>
      )}
      {isAdding && <AddChecklistSheet projectId={projectId} onClose={() => setIsAdding(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  list: { flexGrow: 1, gap: spacing.md, padding: GUTTER },
  footer: { paddingHorizontal: GUTTER, paddingTop: spacing.md, paddingBottom: spacing.lg },
});

export default ChecklistsTab;
