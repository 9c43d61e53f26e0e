import { memo } from 'react';
import { View } from 'react-native';

import { ITEM_TYPE_ICONS } from '../../../constants/checklists';
import { radius, spacing } from '../../../constants/theme';
import { isItemOpen } from '../../../tools/domain/checklistItems';
import { usePermission } from '../../../tools/hooks/usePermission';
import { createThemedStyles } from '../../../tools/hooks/useTheme';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import AppText from '../../Common/AppText';
import Icon from '../../Common/Icon';
import Touchable from '../../Common/Touchable';
import RowMenuButton from '../RowMenuButton';
import { describeItemState, describeScanFormat } from './describeItem';
import ItemThumbnail from './ItemThumbnail';
import { useItemActions } from './useItemActions';

const TILE_SIZE = 44;

const getStateIcon = (item) => {
  if (item.done) return { name: 'checkmark-circle', color: 'success' };
  return {
    name: item.isNotApplicable ? 'remove-circle-outline' : 'ellipse-outline',
    color: 'muted',
  };
};

const ItemRow = ({ item, checklistId, projectId, onSelect }) => {
  const styles = useStyles();
  const translator = useTranslation();
  const { t } = translator;
  const canEdit = usePermission('edit');
  const { openCamera, openScanner, toggleCheck } = useItemActions({ item, checklistId, projectId });
  const isCheckbox = canEdit && item.type === 'check' && !item.isNotApplicable;
  const opensCamera = canEdit && item.type !== 'check' && isItemOpen(item);
  const selectItem = () => onSelect(item.id);

  const getPressProps = () => {
    if (isCheckbox) return { role: 'checkbox', 'aria-checked': item.done, onPress: toggleCheck };
    if (opensCamera) return { onPress: item.type === 'photo' ? openCamera : openScanner };
    return { onPress: selectItem };
  };

  const stateText =
    canEdit && isItemOpen(item)
      ? t(`checklists.prompts.${item.type}`)
      : describeItemState(item, translator);
  const scanFormatText =
    item.done && item.scanValue && describeScanFormat(item.scanFormat, translator);
  const labelParts = [
    item.title,
    item.done && t('checklists.done'),
    item.scanValue,
    scanFormatText,
    stateText,
  ];

  return (
    <>
      <Touchable
        {...getPressProps()}
        aria-label={labelParts.filter(Boolean).join(', ')}
        onLongPress={selectItem}
        style={[styles.row, !canEdit && styles.rowWithoutMenu]}
      >
        <Icon {...getStateIcon(item)} size={28} />
        <View style={styles.texts}>
          <AppText
            variant="strong"
            color={item.isNotApplicable ? 'muted' : 'text'}
            numberOfLines={3}
          >
            {item.title}
          </AppText>
          {scanFormatText && (
            <View style={styles.scan}>
              <AppText variant="detail" color="text" numberOfLines={1} style={styles.scanValue}>
                {item.scanValue}
              </AppText>
              <AppText variant="detail">{` · ${scanFormatText}`}</AppText>
            </View>
          )}
          <AppText variant="detail">{stateText}</AppText>
        </View>
        {opensCamera && (
          <View style={[styles.tile, styles.actionTile]}>
            <Icon name={ITEM_TYPE_ICONS[item.type]} color="accent" />
          </View>
        )}
        {item.captureId && <ItemThumbnail captureIds={item.captureIds} style={styles.tile} />}
      </Touchable>
      {canEdit && <RowMenuButton title={item.title} onPress={selectItem} />}
    </>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: {
    flex: 1,
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  rowWithoutMenu: { paddingRight: spacing.md },
  texts: { flex: 1, gap: 1 },
  scan: { flexDirection: 'row', flexWrap: 'wrap' },
  scanValue: { maxWidth: '100%' },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.sm },
  actionTile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
    borderColor: colors.accentBorder,
    borderRadius: radius.md,
    borderWidth: 1,
  },
}));

export default memo(ItemRow);
