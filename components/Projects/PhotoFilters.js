import { StyleSheet } from 'react-native';

import { STAGES } from '../../constants/stages';
import { spacing } from '../../constants/theme';
import { listProjectAreas, listProjectStages } from '../../tools/database/captures';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Chip from '../Common/Chip';
import ChipRow from '../Common/ChipRow';

export const NO_FILTERS = { area: null, stage: null };

/** Chips for the areas and stages that a project's captures use. */
const PhotoFilters = ({ projectId, filters, onChange }) => {
  const { t } = useTranslation();
  const { data: areas = [] } = useDatabaseQuery(listProjectAreas, { projectId });
  const { data: stages = [] } = useDatabaseQuery(listProjectStages, { projectId });
  const isFiltered = Boolean(filters.area || filters.stage);

  const renderChip = (name, value, label) => (
    <Chip
      key={value}
      label={label}
      isSelected={filters[name] === value}
      onPress={() => onChange({ ...filters, [name]: filters[name] === value ? null : value })}
    />
  );

  if (areas.length === 0 && stages.length === 0 && !isFiltered) return null;
  return (
    <ChipRow style={styles.row}>
      <Chip
        label={t('projects.allPhotos')}
        isSelected={!isFiltered}
        onPress={() => onChange(NO_FILTERS)}
      />
      {areas.map((area) => renderChip('area', area, area))}
      {STAGES.filter((stage) => stages.includes(stage)).map((stage) =>
        renderChip('stage', stage, t(`grid.stages.${stage}`)),
      )}
    </ChipRow>
  );
};

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs },
});

export default PhotoFilters;
