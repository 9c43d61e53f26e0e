import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MAX_SHAPE_COUNT } from '../../constants/annotation';
import { GUTTER, spacing } from '../../constants/theme';
import {
  deleteAllShapes,
  deleteSelection,
  selectIsFull,
  selectSelectedShape,
} from '../../tools/domain/annotationEditor';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { CONTROL_COLUMN_STYLE } from '../Camera/controlColumnStyle';
import AppText from '../Common/AppText';
import Button from '../Common/Button';

const selectHintKey = (state) => {
  const selectedShape = selectSelectedShape(state);
  if (selectedShape) return selectedShape.type === 'text' ? 'moveText' : 'move';
  if (selectIsFull(state)) return 'full';
  if (state.tool === 'text') return 'text';
  return state.shapes.length > 0 ? 'select' : 'draw';
};

/** Says what the next touch does, beside the action for the selected shape or for all of them. */
const EditorHint = ({ editor }) => {
  const { t } = useTranslation();
  const hintKey = useStore(editor, selectHintKey);
  const hasSelection = useStore(editor, ({ selectedId }) => selectedId !== null);
  const hasShapes = useStore(editor, ({ shapes }) => shapes.length > 0);

  return (
    <View style={styles.row}>
      <AppText
        variant="detail"
        color={hintKey === 'full' ? 'warning' : 'muted'}
        aria-live="polite"
        isCentered={!hasShapes}
        numberOfLines={2}
        style={styles.hint}
      >
        {t(`annotation.hints.${hintKey}`, { limit: MAX_SHAPE_COUNT })}
      </AppText>
      {hasSelection && (
        <Button
          variant="danger"
          isCompact
          icon="trash-outline"
          label={t('common.delete')}
          onPress={() => editor.runTransition(deleteSelection)}
        />
      )}
      {!hasSelection && hasShapes && (
        <Button
          variant="text"
          label={t('annotation.clear')}
          onPress={() => editor.runTransition(deleteAllShapes)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // A fixed height, since the canvas above must not resize during a drag.
  row: {
    ...CONTROL_COLUMN_STYLE,
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: GUTTER,
  },
  hint: { flex: 1 },
});

export default EditorHint;
