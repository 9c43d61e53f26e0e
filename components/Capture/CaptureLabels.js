import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Chip from '../Common/Chip';
import { useSheets } from '../Common/useSheets';
import AreaSheet from '../Labels/AreaSheet';
import StageSheet from '../Labels/StageSheet';
import TagSheet from '../Tags/TagSheet';
import { useCaptureUpdate } from './useCaptureUpdate';

/** The area, stage and tags. For an editor, each chip opens its sheet. */
const CaptureLabels = ({ capture }) => {
  const canEdit = usePermission('edit');
  const { t } = useTranslation();
  const updateFields = useCaptureUpdate(capture.id);
  const { openSheet, getSheetProps } = useSheets();
  const { area, stage, tags } = capture;

  const buildAddChip = (sheet, label) => ({
    sheet,
    label,
    icon: 'add',
    color: 'accent',
    'aria-label': t(`selection.actions.${sheet}`),
  });
  const chips = [
    area && { sheet: 'area', label: area },
    stage && { sheet: 'stage', label: t(`grid.stages.${stage}`) },
    ...tags.map((tag) => ({ sheet: 'tag', label: tag, icon: 'pricetag-outline' })),
    canEdit && buildAddChip('tag', t('capture.tag')),
    canEdit && !area && buildAddChip('area', t('camera.area.title')),
    canEdit && !stage && buildAddChip('stage', t('camera.stage.title')),
  ].filter(Boolean);

  if (chips.length === 0) return null;
  return (
    <View style={[styles.chips, canEdit && styles.tappableChips]}>
      {chips.map(({ sheet, ...chipProps }) => (
        <Chip
          key={`${sheet}:${chipProps.icon}:${chipProps.label}`}
          onPress={canEdit ? () => openSheet(sheet) : undefined}
          {...chipProps}
        />
      ))}
      <AreaSheet
        {...getSheetProps('area')}
        projectId={capture.projectId}
        value={area}
        onChange={(value) => updateFields({ area: value })}
      />
      <StageSheet
        {...getSheetProps('stage')}
        value={stage}
        onChange={(value) => updateFields({ stage: value })}
      />
      <TagSheet {...getSheetProps('tag')} captures={[capture]} />
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.sm },
  // A tappable chip is taller than its pill.
  tappableChips: { rowGap: 0, marginVertical: -spacing.xs },
});

export default CaptureLabels;
