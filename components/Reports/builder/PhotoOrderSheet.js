import { useState } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { GUTTER, spacing } from '../../../constants/theme';
import { moveGroup } from '../../../tools/domain/reportOrder';
import { useServices } from '../../../tools/hooks/useRuntime';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import ActionSheet from '../../Common/ActionSheet';
import Button from '../../Common/Button';
import SectionLabel from '../../Common/SectionLabel';
import Sheet from '../../Common/Sheet';
import { useToast } from '../../Common/useToast';
import PhotoOrderRow from './PhotoOrderRow';

const PhotoOrderSheet = ({
  isVisible,
  draft,
  onChange,
  onChoosePhotos,
  onEditCaption,
  onClose,
}) => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useToast();
  const [menu, setMenu] = useState(null);
  const { groups, photos, withSections } = draft;

  const handleMove = (fromIndex, toIndex) => {
    if (fromIndex === toIndex) return;
    const changes = moveGroup(groups, { fromIndex, toIndex, withSections });
    onChange(changes);
    if (changes.withSections === withSections) return;
    showToast({
      message: t('reports.photos.groupingOff'),
      onUndo: () => onChange({ captureIds: photos.map(({ id }) => id), withSections }),
    });
  };

  const removeGroup = (group) =>
    onChange({ captureIds: photos.filter((photo) => !group.includes(photo)).map(({ id }) => id) });

  const buildActions = (group) => {
    const index = groups.indexOf(group);
    const moves = [
      { name: 'moveToTop', icon: 'arrow-up-circle-outline', toIndex: 0 },
      { name: 'moveUp', icon: 'arrow-up', toIndex: index - 1 },
      { name: 'moveDown', icon: 'arrow-down', toIndex: index + 1 },
    ];
    return [
      ...moves
        .filter(({ toIndex }) => toIndex !== index && toIndex in groups)
        .map(({ name, icon, toIndex }) => ({
          name,
          icon,
          onPress: () => handleMove(index, toIndex),
        })),
      { name: 'remove', icon: 'remove-circle-outline', onPress: () => removeGroup(group) },
    ].map(({ name, ...action }) => ({ ...action, label: t(`reports.photos.${name}`) }));
  };

  const renderRow = ({ item: group, drag, isActive }) => {
    const firstNumber = photos.indexOf(group[0]) + 1;
    const actions = buildActions(group);
    const title = t('reports.photos.numbered', { number: firstNumber });
    return (
      <PhotoOrderRow
        group={group}
        firstNumber={firstNumber}
        actions={actions}
        isDragged={isActive}
        onStartDrag={drag}
        onOpenMenu={() => setMenu({ title, actions })}
        onEditCaption={onEditCaption}
      />
    );
  };

  return (
    <>
      <Sheet
        isVisible={isVisible}
        onClose={onClose}
        title={t('reports.photos.chooseAndOrder')}
        subtitle={t('reports.photos.orderHint')}
        isTall
        isScrollable={false}
        isPadded={false}
        footer={<Button label={t('common.done')} onPress={onClose} />}
      >
        <SectionLabel
          label={t('common.photoCount', { count: photos.length })}
          actionLabel={t('reports.photos.choose')}
          onAction={onChoosePhotos}
          style={styles.summary}
        />
        <DraggableFlatList
          data={groups}
          keyExtractor={([photo]) => photo.id}
          renderItem={renderRow}
          onDragBegin={() => haptics.playSelection()}
          onDragEnd={({ from, to }) => handleMove(from, to)}
          containerStyle={styles.list}
          style={styles.list}
        />
      </Sheet>
      {menu && <ActionSheet isVisible {...menu} onClose={() => setMenu(null)} />}
    </>
  );
};

const styles = StyleSheet.create({
  summary: { paddingHorizontal: GUTTER, paddingBottom: spacing.md },
  list: { flex: 1 },
});

export default PhotoOrderSheet;
