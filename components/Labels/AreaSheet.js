import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import maxLengths from '../../constants/maxLengths.json';
import { spacing } from '../../constants/theme';
import { listProjectAreas } from '../../tools/database/captures';
import { resolveAreaName } from '../../tools/domain/areaName';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Chip from '../Common/Chip';
import IconButton from '../Common/IconButton';
import Sheet from '../Common/Sheet';
import TextField from '../Common/TextField';
import { useDraftStore } from './useDraftStore';

const SUGGESTION_KEYS = ['exterior', 'roof', 'attic', 'kitchen', 'bathroom', 'basement'];

const AreaForm = ({ projectId, value, draftStore, onChange }) => {
  const { t } = useTranslation();
  const { text, setText } = useStore(draftStore);
  const { data: projectAreas = [] } = useDatabaseQuery(listProjectAreas, { projectId });
  const suggestedAreas = SUGGESTION_KEYS.map((key) =>
    resolveAreaName(t(`camera.area.suggestions.${key}`), projectAreas),
  );
  const areas = [...new Set([...projectAreas, value, ...suggestedAreas])].filter(Boolean);
  const typedArea = resolveAreaName(text, areas);
  const submitTypedArea = () => typedArea && onChange(typedArea);

  return (
    <>
      <View style={styles.chips}>
        <Chip
          label={t('camera.area.none')}
          isSelected={value === ''}
          onPress={() => onChange('')}
        />
        {areas.map((area) => (
          <Chip
            key={area}
            label={area}
            isSelected={area === value}
            onPress={() => onChange(area)}
          />
        ))}
      </View>
      <TextField
        label={t('camera.area.field')}
        value={text}
        onChangeText={setText}
        maxLength={maxLengths.CaptureCreateRequest.area}
        enterKeyHint="done"
        onSubmitEditing={submitTypedArea}
        trailing={
          <IconButton
            icon="checkmark-circle"
            size={28}
            color="accent"
            label={t('camera.area.use')}
            isDisabled={!typedArea}
            onPress={submitTypedArea}
          />
        }
      />
    </>
  );
};

/** Picks one of a project's areas, or a new one; '' is no area. It closes itself on a choice. */
const AreaSheet = ({ isVisible, subtitle, onClose, onChange, ...formProps }) => {
  const { t } = useTranslation();
  const draftStore = useDraftStore();

  const chooseArea = (area) => {
    draftStore.setState({ text: '' });
    onClose();
    onChange(area);
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={t('camera.area.title')}
      subtitle={subtitle}
      onClose={onClose}
    >
      <AreaForm {...formProps} draftStore={draftStore} onChange={chooseArea} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

export default AreaSheet;
