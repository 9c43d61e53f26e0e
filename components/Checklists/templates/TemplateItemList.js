import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MAX_ITEM_COUNT } from '../../../constants/checklists';
import { GUTTER, spacing } from '../../../constants/theme';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import AppText from '../../Common/AppText';
import ReorderList from '../../Common/ReorderList';
import SectionLabel from '../../Common/SectionLabel';
import AddItemsButton from '../AddItemsButton';
import ItemFormSheet from '../ItemFormSheet';
import TemplateItemRow from './TemplateItemRow';

// In screen heights. The default, 21, mounts half of the longest template.
const WINDOW_SIZE = 5;

const TemplateItemList = ({ control }) => {
  const { t } = useTranslation();
  const { fields: items, append, insert, move, remove } = useFieldArray({ control, name: 'items' });
  const [isAdding, setIsAdding] = useState(false);
  const [editedIndex, setEditedIndex] = useState(null);
  const remainingCount = MAX_ITEM_COUNT - items.length;

  const describeItem = ({ title }, index) => ({
    title,
    handleLabel: t('checklists.templates.move', { title }),
    actions: [
      {
        label: t('checklists.item.remove'),
        icon: 'trash-outline',
        isDanger: true,
        onPress: () => remove(index),
      },
    ],
  });

  const renderRow = ({ index, ...rowProps }) => (
    <TemplateItemRow
      {...rowProps}
      isFirst={index === 0}
      isLast={index === items.length - 1}
      onEdit={() => setEditedIndex(index)}
    />
  );

  const replaceEditedItem = (newItems) => {
    remove(editedIndex);
    insert(editedIndex, newItems);
  };

  return (
    <>
      <ReorderList
        data={items}
        keyExtractor={(item) => item.id}
        describeItem={describeItem}
        renderRow={renderRow}
        onMove={move}
        windowSize={WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={styles.header}>
            <SectionLabel label={t('checklists.itemCount', { count: items.length })} />
            <AppText variant="detail">
              {t(
                items.length > 0 ? 'checklists.templates.orderHint' : 'checklists.noItems.message',
              )}
            </AppText>
          </View>
        }
        ListFooterComponent={
          remainingCount > 0 && <AddItemsButton onPress={() => setIsAdding(true)} />
        }
        contentContainerStyle={styles.content}
      />
      <ItemFormSheet
        isVisible={isAdding}
        maxCount={remainingCount}
        onSubmit={append}
        onClose={() => setIsAdding(false)}
      />
      <ItemFormSheet
        isVisible={editedIndex !== null}
        item={items[editedIndex]}
        maxCount={remainingCount + 1}
        onSubmit={replaceEditedItem}
        onClose={() => setEditedIndex(null)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: spacing.lg },
  header: { gap: spacing.xs, paddingBottom: spacing.md },
});

export default TemplateItemList;
