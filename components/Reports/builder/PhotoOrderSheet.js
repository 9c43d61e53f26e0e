import { StyleSheet } from 'react-native';

import { GUTTER, spacing } from '../../../constants/theme';
import { moveGroup } from '../../../tools/domain/reportOrder';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import Button from '../../Common/Button';
import ReorderList from '../../Common/ReorderList';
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
  const showToast = useToast();
  const { groups, photos, itemTitles, withSections } = draft;

  const handleMove = (fromIndex, toIndex) => {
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

  const getFirstNumber = (group) => photos.indexOf(group[0]) + 1;

  const describeGroup = (group) => ({
    title: t('reports.photos.numbered', { number: getFirstNumber(group) }),
    handleLabel: t('reports.photos.move', { number: getFirstNumber(group) }),
    actions: [
      {
        label: t('reports.photos.remove'),
        icon: 'remove-circle-outline',
        onPress: () => removeGroup(group),
      },
    ],
  });

  const renderRow = ({ item: group, ...rowProps }) => (
    <PhotoOrderRow
      {...rowProps}
      group={group}
      firstNumber={getFirstNumber(group)}
      itemTitles={itemTitles}
      onEditCaption={onEditCaption}
    />
  );

  return (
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
      <ReorderList
        data={groups}
        keyExtractor={([photo]) => photo.id}
        describeItem={describeGroup}
        renderRow={renderRow}
        onMove={handleMove}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  summary: { paddingHorizontal: GUTTER, paddingBottom: spacing.md },
});

export default PhotoOrderSheet;
