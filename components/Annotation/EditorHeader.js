import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { GUTTER } from '../../constants/theme';
import { redoEdit, undoEdit } from '../../tools/domain/annotationEditor';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from '../Common/Button';
import IconButton from '../Common/IconButton';

const EditorHeader = ({ editor, isSaving, onSave }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const canUndo = useStore(editor, ({ undoStack }) => undoStack.length > 0);
  const canRedo = useStore(editor, ({ redoStack }) => redoStack.length > 0);

  return (
    <View style={styles.header}>
      <Button variant="text" label={t('common.cancel')} onPress={() => navigation.goBack()} />
      <View style={styles.history}>
        <IconButton
          icon="arrow-undo"
          size={24}
          label={t('annotation.undo')}
          isDisabled={!canUndo}
          onPress={() => editor.runTransition(undoEdit)}
        />
        <IconButton
          icon="arrow-redo"
          size={24}
          label={t('annotation.redo')}
          isDisabled={!canRedo}
          onPress={() => editor.runTransition(redoEdit)}
        />
      </View>
      <Button
        isCompact
        label={t('common.save')}
        disabled={isSaving}
        onPress={onSave}
        style={styles.save}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
  },
  history: { flexDirection: 'row' },
  save: { minWidth: 72, flexShrink: 1 },
});

export default EditorHeader;
