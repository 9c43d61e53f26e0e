import { useState } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { TOUCH_TARGET, spacing } from '../../constants/theme';
import { useServices } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ActionSheet from './ActionSheet';
import Icon from './Icon';
import Touchable from './Touchable';

const DRAG_DELAY_MS = 300;
// Above the 8 to 10 points at which a phone starts to scroll, so that a swipe still scrolls.
const DRAG_ACTIVATION_DISTANCE = 12;

const ReorderHandle = ({ label, actions, onOpenMenu, onStartDrag }) => (
  <Touchable
    aria-label={label}
    accessibilityActions={actions.map((action) => ({ name: action.label, label: action.label }))}
    onAccessibilityAction={({ nativeEvent }) =>
      actions.find((action) => action.label === nativeEvent.actionName)?.onPress()
    }
    delayLongPress={DRAG_DELAY_MS}
    onPress={onOpenMenu}
    onLongPress={onStartDrag}
    style={styles.handle}
  >
    <Icon name="reorder-three" size={28} color="muted" />
  </Touchable>
);

/**
 * A list whose rows have a handle. The handle drags when held, and offers the moves as a menu on a
 * tap and as screen reader actions. describeItem(item, index) returns {title, handleLabel, actions},
 * whose actions follow the moves. renderRow takes {item, index, handle, isDragged, onStartDrag}.
 */
const ReorderList = ({ data, describeItem, renderRow, onMove, ...listProps }) => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [menuIndex, setMenuIndex] = useState(null);

  const buildMoveActions = (index) =>
    [
      { name: 'moveToTop', icon: 'arrow-up-circle-outline', toIndex: 0 },
      { name: 'moveUp', icon: 'arrow-up', toIndex: index - 1 },
      { name: 'moveDown', icon: 'arrow-down', toIndex: index + 1 },
      { name: 'moveToBottom', icon: 'arrow-down-circle-outline', toIndex: data.length - 1 },
    ]
      .filter(({ toIndex }) => toIndex !== index && toIndex in data)
      .map(({ name, icon, toIndex }) => ({
        label: t(`common.reorder.${name}`),
        icon,
        onPress: () => onMove(index, toIndex),
      }));

  const describeRow = (item, index) => {
    const { actions, ...labels } = describeItem(item, index);
    return { ...labels, actions: [...buildMoveActions(index), ...actions] };
  };
  const menu = menuIndex in data && describeRow(data[menuIndex], menuIndex);

  const renderItem = ({ item, drag, isActive }) => {
    const index = data.indexOf(item);
    const { handleLabel, actions } = describeRow(item, index);
    const handle = (
      <ReorderHandle
        label={handleLabel}
        actions={actions}
        onOpenMenu={() => setMenuIndex(index)}
        onStartDrag={drag}
      />
    );
    return renderRow({ item, index, handle, isDragged: isActive, onStartDrag: drag });
  };

  const handleDragEnd = ({ from, to }) => {
    if (from !== to) onMove(from, to);
  };

  return (
    <>
      <DraggableFlatList
        data={data}
        renderItem={renderItem}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        onDragBegin={() => haptics.playSelection()}
        onDragEnd={handleDragEnd}
        containerStyle={styles.list}
        style={styles.list}
        {...listProps}
      />
      {menu && (
        <ActionSheet
          isVisible
          title={menu.title}
          actions={menu.actions}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
  handle: { width: TOUCH_TARGET + spacing.sm, alignItems: 'center', justifyContent: 'center' },
});

export default ReorderList;
