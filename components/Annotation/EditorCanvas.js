import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { PHOTO_BACKDROP_COLOR } from '../../constants/theme';
import { saveText } from '../../tools/domain/annotationEditor';
import { useServices } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';
import FittedPicture from '../Capture/viewer/FittedPicture';
import PromptSheet from '../Common/PromptSheet';
import { useLayoutSize } from '../Common/useLayoutSize';
import EditorShapes from './EditorShapes';
import { useCanvasGesture } from './useCanvasGesture';

// A longer label would cover the photo; a caption is the place for more.
const MAX_TEXT_LENGTH = 160;

const DrawingSurface = ({ editor, imageSize }) => {
  const { createId } = useServices();
  const { t } = useTranslation();
  const [canvasSize, handleLayout] = useLayoutSize();
  // {point} for a new text, {text} for the selected one, or null while the prompt is closed.
  const [textRequest, setTextRequest] = useState(null);
  const gesture = useCanvasGesture({
    editor,
    imageSize,
    canvasSize,
    onRequestText: setTextRequest,
  });

  const submitText = (text) =>
    editor.runTransition(saveText, { id: createId(), point: textRequest.point, text, imageSize });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('annotation.canvas')}
          collapsable={false}
          onLayout={handleLayout}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      <PromptSheet
        isVisible={textRequest !== null}
        title={textRequest?.text ? t('annotation.text.edit') : t('annotation.text.add')}
        label={t('annotation.text.field')}
        initialValue={textRequest?.text}
        maxLength={MAX_TEXT_LENGTH}
        enterKeyHint="done"
        submitLabel={t('common.done')}
        onSubmit={submitText}
        onClose={() => setTextRequest(null)}
      />
    </>
  );
};

const ZoomedView = ({ editor, children }) => {
  const { scale, x, y } = useStore(editor, ({ zoom }) => zoom);
  const transform = [{ translateX: x }, { translateY: y }, { scale }];

  return <View style={[StyleSheet.absoluteFill, { transform }]}>{children}</View>;
};

/** imageSize is null until the size of the photo is known. */
const EditorCanvas = ({ editor, capture, imageSize, onImageLoad }) => {
  const isZoomed = useStore(editor, ({ zoom }) => zoom.scale > 1);

  return (
    <View style={styles.canvas}>
      <ZoomedView editor={editor}>
        <FittedPicture
          capture={{ ...capture, annotation: null }}
          isZoomed={isZoomed}
          onLoad={onImageLoad}
        />
        {imageSize && <EditorShapes editor={editor} imageSize={imageSize} />}
      </ZoomedView>
      {imageSize && <DrawingSurface editor={editor} imageSize={imageSize} />}
    </View>
  );
};

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: PHOTO_BACKDROP_COLOR },
});

export default EditorCanvas;
