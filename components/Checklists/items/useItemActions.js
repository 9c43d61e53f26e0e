import { useNavigation } from '@react-navigation/native';

import {
  removeItem,
  restoreItem,
  saveItemScan,
  setItemChecked,
  updateItem,
} from '../../../tools/actions/editChecklists';
import { useServices } from '../../../tools/hooks/useRuntime';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import { useToast } from '../../Common/useToast';
import { useEditRunner } from '../useEditRunner';

export const useItemActions = ({ item, checklistId, projectId }) => {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { t } = useTranslation();
  const runEdit = useEditRunner();
  const showToast = useToast();
  const ids = { checklistId, itemId: item.id };

  const toggleCheck = () => {
    haptics.playSelection();
    runEdit(setItemChecked, { ...ids, isChecked: !item.done });
  };

  const changeFields = (fields) => runEdit(updateItem, { ...ids, fields });

  const clearScanWithUndo = async () => {
    if (!(await changeFields({ scanValue: null }))) return;
    showToast({
      message: t('checklists.scan.cleared'),
      onUndo: () =>
        runEdit(saveItemScan, { ...ids, value: item.scanValue, format: item.scanFormat }),
    });
  };

  const removeWithUndo = async () => {
    if (!(await runEdit(removeItem, ids))) return;
    showToast({
      message: t('checklists.item.removed'),
      onUndo: () => runEdit(restoreItem, { checklistId, item }),
    });
  };

  return {
    openCamera: () =>
      navigation.navigate('ChecklistCamera', { ...ids, projectId, staysOpen: item.done }),
    openScanner: () => navigation.navigate('ChecklistScanner', ids),
    toggleCheck,
    toggleNotApplicable: () => changeFields({ isNotApplicable: !item.isNotApplicable }),
    clearScanWithUndo,
    removeWithUndo,
  };
};
