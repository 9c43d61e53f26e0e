import { useNavigation } from '@react-navigation/native';

import { MAX_NAME_LENGTH } from '../../constants/checklists';
import { deleteChecklist, renameChecklist } from '../../tools/actions/editChecklists';
import { createTemplate } from '../../tools/actions/editTemplates';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ActionSheet from '../Common/ActionSheet';
import ConfirmSheet from '../Common/ConfirmSheet';
import IconButton from '../Common/IconButton';
import PromptSheet from '../Common/PromptSheet';
import { useSheets } from '../Common/useSheets';
import { useToast } from '../Common/useToast';

const ChecklistMenu = ({ checklist, onAddItems }) => {
  const navigation = useNavigation();
  const session = useSession();
  const showToast = useToast();
  const { t } = useTranslation();
  const { openSheet, getSheetProps } = useSheets();
  const checklistId = checklist.id;

  const saveAsTemplate = async (name) => {
    await createTemplate(session, { name, items: checklist.items });
    showToast({ tone: 'success', message: t('checklists.templates.saved') });
  };

  const handleDelete = async () => {
    await deleteChecklist(session, { checklistId });
    navigation.goBack();
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => openSheet('menu')}
      />
      <ActionSheet
        {...getSheetProps('menu')}
        title={checklist.name}
        actions={[
          onAddItems && {
            label: t('checklists.itemForm.addTitle'),
            icon: 'add',
            onPress: onAddItems,
          },
          {
            label: t('checklists.rename'),
            icon: 'create-outline',
            onPress: () => openSheet('rename'),
          },
          checklist.items.length > 0 && {
            label: t('checklists.saveAsTemplate'),
            icon: 'copy-outline',
            onPress: () => openSheet('template'),
          },
          {
            label: t('checklists.delete.action'),
            icon: 'trash-outline',
            isDanger: true,
            onPress: () => openSheet('delete'),
          },
        ]}
      />
      <PromptSheet
        {...getSheetProps('rename')}
        title={t('checklists.rename')}
        label={t('checklists.name')}
        initialValue={checklist.name}
        maxLength={MAX_NAME_LENGTH}
        onSubmit={(name) => renameChecklist(session, { checklistId, name })}
      />
      <PromptSheet
        {...getSheetProps('template')}
        title={t('checklists.saveAsTemplate')}
        subtitle={t('checklists.saveAsTemplateHint')}
        label={t('checklists.templates.name')}
        initialValue={checklist.name}
        maxLength={MAX_NAME_LENGTH}
        onSubmit={saveAsTemplate}
      />
      <ConfirmSheet
        {...getSheetProps('delete')}
        title={t('checklists.delete.title', { name: checklist.name })}
        message={t('checklists.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={handleDelete}
      />
    </>
  );
};

export default ChecklistMenu;
