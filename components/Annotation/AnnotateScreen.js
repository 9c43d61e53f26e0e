import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { LAYER_VERSION } from '../../constants/annotation';
import { saveAnnotation } from '../../tools/actions/saveAnnotation';
import { getCapture } from '../../tools/database/captures';
import { getLayerSize } from '../../tools/domain/annotationLayer';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useSession } from '../../tools/hooks/useSession';
import CaptureFallback from '../Capture/CaptureFallback';
import DarkTheme from '../Common/DarkTheme';
import Screen from '../Common/Screen';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useDiscardGuard } from '../Common/useDiscardGuard';
import { createEditor } from './createEditor';
import EditorCanvas from './EditorCanvas';
import EditorHeader from './EditorHeader';
import EditorHint from './EditorHint';
import EditorPalette from './EditorPalette';
import SourceNotice from './SourceNotice';

const AnnotationEditor = ({ capture }) => {
  const session = useSession();
  const navigation = useNavigation();
  const [editor] = useState(() => createEditor(capture.annotation?.layer.shapes ?? []));
  const [displayedSize, setDisplayedSize] = useState(null);
  const hasChanges = useStore(editor, ({ undoStack }) => undoStack.length > 0);
  const { allowLeaving, discardSheet } = useDiscardGuard(hasChanges);
  const imageSize = getLayerSize(capture, displayedSize);

  const { runAction: saveLayer, isPending } = useAsyncAction(async () => {
    if (hasChanges) {
      const layer = { version: LAYER_VERSION, ...imageSize, shapes: editor.getState().shapes };
      await saveAnnotation(session, { captureId: capture.id, layer });
    }
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen isFullWidth contentStyle={styles.content}>
      <EditorHeader editor={editor} isSaving={isPending} onSave={saveLayer} />
      <SourceNotice capture={capture} />
      <EditorCanvas
        editor={editor}
        capture={capture}
        imageSize={imageSize}
        onImageLoad={({ source: { width, height } }) => setDisplayedSize({ width, height })}
      />
      <EditorHint editor={editor} />
      <EditorPalette editor={editor} />
      {discardSheet}
    </Screen>
  );
};

const AnnotateScreen = ({ route }) => {
  const query = useDatabaseQuery(getCapture, { captureId: route.params.captureId });

  return (
    <DarkTheme>
      {query.data ? <AnnotationEditor capture={query.data} /> : <CaptureFallback query={query} />}
    </DarkTheme>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
});

export default AnnotateScreen;
