import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ActionSheet from '../Common/ActionSheet';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import IconButton from '../Common/IconButton';
import Toolbar from '../Common/Toolbar';
import { useSheets } from '../Common/useSheets';
import AreaSheet from '../Labels/AreaSheet';
import StageSheet from '../Labels/StageSheet';
import MoveSheets from '../Projects/MoveSheets';
import TagSheet from '../Tags/TagSheet';
import SelectionShareSheet from './SelectionShareSheet';
import { useBulkActions } from './useBulkActions';

/** The bottom bar of a grid in selection mode. `selection` comes from useCaptureSelection. */
const SelectionBar = ({ selection, onSelectAll }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const { openSheet, getSheetProps } = useSheets();
  const { selectedCaptures: captures, stopSelecting } = selection;
  const { projectIds, moveToProject, updateFields, moveToTrash } = useBulkActions(
    captures,
    stopSelecting,
  );
  const soleProjectId = projectIds.length === 1 ? projectIds[0] : null;

  const buildAction = (name, icon, onPress = () => openSheet(name)) => ({
    icon,
    label: t(`selection.actions.${name}`),
    isDisabled: captures.length === 0,
    onPress,
  });

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.summary}>
        <IconButton icon="close" label={t('selection.stop')} onPress={stopSelecting} />
        <AppText variant="strong" aria-live="polite" style={styles.count}>
          {t('grid.selectedCount', { count: captures.length })}
        </AppText>
        {onSelectAll && <Button variant="text" label={t('grid.selectAll')} onPress={onSelectAll} />}
      </View>
      <Toolbar
        actions={[
          buildAction('move', 'arrow-redo-outline'),
          buildAction('organize', 'pricetag-outline'),
          buildAction('share', 'share-outline'),
          buildAction('delete', 'trash-outline', moveToTrash),
        ]}
      />
      <MoveSheets
        {...getSheetProps('move')}
        title={t('selection.moveTitle', { count: captures.length })}
        excludedProjectId={soleProjectId}
        onSelect={moveToProject}
      />
      <ActionSheet
        {...getSheetProps('organize')}
        title={t('common.photoCount', { count: captures.length })}
        actions={[
          buildAction('tag', 'pricetag-outline'),
          buildAction('area', 'map-outline'),
          buildAction('stage', 'hourglass-outline'),
        ]}
      />
      <TagSheet {...getSheetProps('tag')} captures={captures} />
      <AreaSheet
        {...getSheetProps('area')}
        projectId={soleProjectId}
        onChange={(area) => updateFields({ area })}
      />
      <StageSheet {...getSheetProps('stage')} onChange={(stage) => updateFields({ stage })} />
      <SelectionShareSheet
        {...getSheetProps('share')}
        projectId={soleProjectId}
        captures={captures}
        onDone={stopSelecting}
      />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', paddingRight: GUTTER },
  count: { flex: 1, marginRight: spacing.sm },
}));

export default SelectionBar;
