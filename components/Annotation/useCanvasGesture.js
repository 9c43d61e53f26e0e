import { Gesture } from 'react-native-gesture-handler';

import {
  cancelDrag,
  continueDrag,
  endDrag,
  selectIsFull,
  setSelection,
  setTouchOrigin,
  startDrag,
} from '../../tools/domain/annotationEditor';
import { findShapeAt } from '../../tools/domain/annotationShapes';
import {
  computePixelsPerPoint,
  convertToImagePoint,
  panImage,
  scaleImage,
} from '../../tools/domain/annotationZoom';
import { useServices } from '../../tools/hooks/useRuntime';

const TOUCH_TOLERANCE = 20;
const DRAG_THRESHOLD = 6;
// A tap with a glove is slow.
const MAX_TAP_DURATION_MS = 2000;

/** Turns touches into editor transitions: one finger draws or selects, and two zoom and pan. */
export const useCanvasGesture = ({ editor, imageSize, canvasSize, onRequestText }) => {
  const { createId, haptics } = useServices();
  const { runTransition } = editor;
  const sizes = { imageSize, canvasSize };

  const getImagePoint = (event) => convertToImagePoint(event, editor.getState().zoom, sizes);
  const getTolerance = () => TOUCH_TOLERANCE * computePixelsPerPoint(editor.getState().zoom, sizes);

  const followFinger = (event) =>
    runTransition(continueDrag, { point: getImagePoint(event), imageSize });

  const handleTap = (event) => {
    const state = editor.getState();
    const point = getImagePoint(event);
    const isTextTool = state.tool === 'text';
    // The text tool ignores other shapes, so that a label can go inside a circle.
    const targets = state.shapes.filter(({ type }) => !isTextTool || type === 'text');
    const shape = findShapeAt(targets, point, getTolerance());

    runTransition(setSelection, shape?.id ?? null);
    if (shape) haptics.playSelection();
    if (shape?.type === 'text' && shape.id === state.selectedId)
      onRequestText({ text: shape.text });
    if (!shape && isTextTool && !selectIsFull(state)) onRequestText({ point });
  };

  const drag = Gesture.Pan()
    .withTestId('canvas-drag')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD)
    .onBegin((event) => runTransition(setTouchOrigin, getImagePoint(event)))
    .onStart((event) => {
      runTransition(startDrag, { id: createId(), imageSize, tolerance: getTolerance() });
      followFinger(event);
    })
    .onUpdate(followFinger)
    .onEnd((event, isCompleted) =>
      runTransition(isCompleted ? endDrag : cancelDrag, { tolerance: getTolerance() }),
    );

  const tap = Gesture.Tap()
    .withTestId('canvas-tap')
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(handleTap);

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange((event) => runTransition(scaleImage, { ...event, sizes }));

  const twoFingerPan = Gesture.Pan()
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .onChange((event) => runTransition(panImage, { ...event, sizes }));

  return Gesture.Race(Gesture.Simultaneous(drag, pinch, twoFingerPan), tap);
};
