import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../constants/theme';
import { toggleSetMember } from '../../tools/domain/toggleSetMember';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from '../Common/Button';
import EmptyState from '../Common/EmptyState';
import SectionLabel from '../Common/SectionLabel';
import Sheet from '../Common/Sheet';
import CaptureGrid from './CaptureGrid';

/** Picks among `captures`. onChange receives the selected ids in the order they were picked. */
const CapturePickerSheet = ({ isVisible, onClose, title, captures, selectedIds, onChange }) => {
  const { t } = useTranslation();
  const selection = useMemo(() => new Set(selectedIds), [selectedIds]);
  const isAllSelected = captures.every(({ id }) => selection.has(id));

  const selectAll = () => {
    const oldestFirstIds = captures.map(({ id }) => id).reverse();
    onChange([...new Set([...selectedIds, ...oldestFirstIds])]);
  };

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={title}
      isTall
      isScrollable={false}
      isPadded={false}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {captures.length === 0 ? (
        <EmptyState icon="images-outline" title={t('grid.nothingToPick')} />
      ) : (
        <>
          <View style={styles.summary}>
            <SectionLabel
              label={t('grid.selectedCount', { count: selectedIds.length })}
              actionLabel={isAllSelected ? t('grid.selectNone') : t('grid.selectAll')}
              onAction={isAllSelected ? () => onChange([]) : selectAll}
            />
          </View>
          <CaptureGrid
            captures={captures}
            selectedIds={selection}
            onPressCapture={({ id }) => onChange([...toggleSetMember(selection, id)])}
          />
        </>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  summary: { paddingHorizontal: GUTTER },
});

export default CapturePickerSheet;
