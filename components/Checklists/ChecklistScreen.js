import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_ITEM_COUNT } from '../../constants/checklists';
import { GUTTER, spacing } from '../../constants/theme';
import { addItems } from '../../tools/actions/editChecklists';
import { getChecklist } from '../../tools/database/checklists';
import { getProject } from '../../tools/database/projects';
import { listOpenPhotoItems } from '../../tools/domain/checklistItems';
import { getProjectTitle } from '../../tools/domain/projectDisplay';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { usePermission } from '../../tools/hooks/usePermission';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from '../Common/Button';
import EmptyState from '../Common/EmptyState';
import FallbackScreen from '../Common/FallbackScreen';
import OfflineBanner from '../Common/OfflineBanner';
import Screen from '../Common/Screen';
import ChecklistMenu from './ChecklistMenu';
import ChecklistProgress from './ChecklistProgress';
import ItemFormSheet from './ItemFormSheet';
import ItemList from './items/ItemList';

const ChecklistContent = ({ checklist }) => {
  const { id: checklistId, projectId, items } = checklist;
  const navigation = useNavigation();
  const session = useSession();
  const { t } = useTranslation();
  const canEdit = usePermission('edit');
  const { data: project } = useDatabaseQuery(getProject, { projectId });
  const [isAdding, setIsAdding] = useState(false);
  const startAdding = canEdit && items.length < MAX_ITEM_COUNT ? () => setIsAdding(true) : null;

  const footer = canEdit && listOpenPhotoItems(items).length > 0 && (
    <Button
      icon="camera"
      label={t('checklists.shootNext')}
      onPress={() => navigation.navigate('ChecklistCamera', { projectId, checklistId })}
    />
  );

  return (
    <Screen
      title={checklist.name}
      subtitle={project && getProjectTitle(project)}
      actions={canEdit && <ChecklistMenu checklist={checklist} onAddItems={startAdding} />}
      banner={<OfflineBanner />}
      footer={footer}
    >
      {items.length > 0 ? (
        <>
          <ChecklistProgress items={items} style={styles.progress} />
          <ItemList checklist={checklist} onAddItems={startAdding} />
        </>
      ) : (
        <EmptyState
          icon="list-outline"
          title={t('checklists.noItems.title')}
          message={canEdit && t('checklists.noItems.message')}
          actionLabel={canEdit && t('checklists.itemForm.addTitle')}
          actionIcon="add"
          onAction={startAdding}
        />
      )}
      <ItemFormSheet
        isVisible={isAdding}
        maxCount={MAX_ITEM_COUNT - items.length}
        onSubmit={(newItems) => addItems(session, { checklistId, items: newItems })}
        onClose={() => setIsAdding(false)}
      />
    </Screen>
  );
};

const ChecklistScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useDatabaseQuery(getChecklist, { checklistId: route.params.checklistId });

  return query.data ? (
    <ChecklistContent checklist={query.data} />
  ) : (
    <FallbackScreen
      query={query}
      goneTitle={t('checklists.gone.title')}
      goneMessage={t('checklists.gone.message')}
    />
  );
};

const styles = StyleSheet.create({
  progress: { paddingHorizontal: GUTTER, paddingTop: spacing.md, paddingBottom: spacing.lg },
});

export default ChecklistScreen;
