import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ITEM_TYPE_ICONS, MAX_TITLE_LENGTH } from '../../../constants/checklists';
import { TOUCH_TARGET } from '../../../constants/theme';
import { saveItemScan, updateItem } from '../../../tools/actions/editChecklists';
import { usePermission } from '../../../tools/hooks/usePermission';
import { useSession } from '../../../tools/hooks/useSession';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import ListRow from '../../Common/ListRow';
import PromptSheet from '../../Common/PromptSheet';
import Sheet from '../../Common/Sheet';
import { useIsShortWindow } from '../../Common/useIsShortWindow';
import TypedCodeSheet from '../TypedCodeSheet';
import { describeItemState } from './describeItem';
import ItemPhotos from './ItemPhotos';
import ScanValue from './ScanValue';
import { useItemActions } from './useItemActions';

/** An item's result, and for an editor all that can be done with it. */
const ItemSheet = ({ item, checklistId, projectId, onClose }) => {
  const session = useSession();
  const translator = useTranslation();
  const { t } = translator;
  const canEdit = usePermission('edit');
  const isCompact = useIsShortWindow();
  const actions = useItemActions({ item, checklistId, projectId });
  const [visibleSheet, setVisibleSheet] = useState('details');
  const { isNotApplicable } = item;
  const ids = { checklistId, itemId: item.id };

  const closeAndRun = (action) => () => {
    onClose();
    action();
  };

  const rowsByType = {
    photo: [
      {
        title: t(item.done ? 'checklists.item.takeMore' : 'checklists.prompts.photo'),
        icon: ITEM_TYPE_ICONS.photo,
        onPress: closeAndRun(actions.openCamera),
      },
    ],
    scan: [
      {
        title: t(item.done ? 'checklists.scan.again' : 'checklists.prompts.scan'),
        icon: ITEM_TYPE_ICONS.scan,
        onPress: closeAndRun(actions.openScanner),
      },
      {
        title: t('checklists.scan.type'),
        icon: 'keypad-outline',
        onPress: () => setVisibleSheet('code'),
      },
      item.done && {
        title: t('checklists.scan.clear'),
        icon: 'backspace-outline',
        onPress: closeAndRun(actions.clearScanWithUndo),
      },
    ],
    check: [],
  };
  const rows = [
    ...(isNotApplicable ? [] : rowsByType[item.type]),
    {
      title: t(
        isNotApplicable ? 'checklists.item.markNeeded' : 'checklists.item.markNotApplicable',
      ),
      icon: isNotApplicable ? 'arrow-undo-outline' : 'remove-circle-outline',
      onPress: closeAndRun(actions.toggleNotApplicable),
    },
    { title: t('common.rename'), icon: 'create-outline', onPress: () => setVisibleSheet('rename') },
    {
      title: t('checklists.item.remove'),
      subtitle: item.captureId && t('checklists.gone.message'),
      icon: 'trash-outline',
      isDanger: true,
      onPress: closeAndRun(actions.removeWithUndo),
    },
  ].filter(Boolean);

  return (
    <>
      <Sheet
        isVisible={visibleSheet === 'details'}
        title={item.title}
        subtitle={describeItemState(item, translator)}
        isPadded={false}
        onClose={onClose}
      >
        {item.captureId && <ItemPhotos captureIds={item.captureIds} onOpenCapture={onClose} />}
        {item.scanValue && <ScanValue value={item.scanValue} format={item.scanFormat} />}
        {canEdit &&
          rows.map((row) => (
            <ListRow
              key={row.title}
              iconColor="body"
              hasChevron={false}
              style={isCompact && styles.compactRow}
              {...row}
            />
          ))}
      </Sheet>
      <PromptSheet
        isVisible={visibleSheet === 'rename'}
        title={t('common.rename')}
        label={t('checklists.itemForm.title')}
        initialValue={item.title}
        maxLength={MAX_TITLE_LENGTH}
        onSubmit={(title) => updateItem(session, { ...ids, fields: { title } })}
        onClose={onClose}
      />
      <TypedCodeSheet
        isVisible={visibleSheet === 'code'}
        item={item}
        onSubmit={(scan) => saveItemScan(session, { ...ids, ...scan })}
        onClose={onClose}
      />
    </>
  );
};

const styles = StyleSheet.create({
  compactRow: { minHeight: TOUCH_TARGET },
});

export default ItemSheet;
