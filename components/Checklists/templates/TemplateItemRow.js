import { ITEM_TYPE_ICONS } from '../../../constants/checklists';
import { createThemedStyles } from '../../../tools/hooks/useTheme';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import CardSegment from '../../Common/CardSegment';
import ListRow from '../../Common/ListRow';

const TemplateItemRow = ({ item, handle, isFirst, isLast, isDragged, onStartDrag, onEdit }) => {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <CardSegment
      isFirst={isFirst || isDragged}
      isLast={isLast || isDragged}
      style={isDragged && styles.dragged}
    >
      <ListRow
        title={item.title}
        subtitle={t(`checklists.types.${item.type}`)}
        icon={ITEM_TYPE_ICONS[item.type]}
        iconColor="accent"
        isStrong
        hasChevron={false}
        onPress={onEdit}
        onLongPress={onStartDrag}
        style={styles.row}
      />
      {handle}
    </CardSegment>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: { flex: 1, paddingRight: 0 },
  dragged: { backgroundColor: colors.input, borderColor: colors.accent },
}));

export default TemplateItemRow;
