import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER, spacing } from '../../../constants/theme';
import CardSegment from '../../Common/CardSegment';
import SlidingRow from '../../Common/SlidingRow';
import { usePullToRefresh } from '../../Common/usePullToRefresh';
import AddItemsButton from '../AddItemsButton';
import ItemRow from './ItemRow';
import ItemSheet from './ItemSheet';

const ItemList = ({ checklist, onAddItems }) => {
  const { id: checklistId, projectId, items } = checklist;
  const refreshProps = usePullToRefresh();
  const [selectedItemId, setSelectedItemId] = useState(null);
  const selectedItem = items.find(({ id }) => id === selectedItemId);

  const renderItem = ({ item, index }) => (
    <SlidingRow id={item.id} index={index}>
      <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
        <ItemRow
          item={item}
          checklistId={checklistId}
          projectId={projectId}
          onSelect={setSelectedItemId}
        />
      </CardSegment>
    </SlidingRow>
  );

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListFooterComponent={onAddItems && <AddItemsButton onPress={onAddItems} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        {...refreshProps}
      />
      {selectedItem && (
        <ItemSheet
          item={selectedItem}
          checklistId={checklistId}
          projectId={projectId}
          onClose={() => setSelectedItemId(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: spacing.lg },
});

export default ItemList;
