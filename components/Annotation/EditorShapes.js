import { Rect } from 'react-native-svg';
import { useStore } from 'zustand';

import { darkTheme } from '../../constants/theme';
import { selectSelectedShape } from '../../tools/domain/annotationEditor';
import { computeShapeBox } from '../../tools/domain/annotationShapes';
import { expandBox } from '../../tools/domain/geometry';
import AnnotationLayer from './AnnotationLayer';

/** White dashes on a dark line, which shows on any photo. */
const SelectionFrame = ({ shape }) => {
  const unit = shape.strokeWidth;
  const frameProps = { ...expandBox(computeShapeBox(shape), 2.5 * unit), rx: unit, fill: 'none' };

  return (
    <>
      <Rect {...frameProps} stroke={darkTheme.colors.overlay} strokeWidth={unit} />
      <Rect
        {...frameProps}
        stroke={darkTheme.colors.onOverlay}
        strokeWidth={unit / 2}
        strokeDasharray={[1.5 * unit, 1.5 * unit]}
      />
    </>
  );
};

const RestingShapes = ({ editor, imageSize }) => {
  const allShapes = useStore(editor, (state) => state.shapes);
  const movedId = useStore(editor, ({ drag }) => (drag?.isMove ? drag.shape.id : null));
  const shapes = allShapes.filter(({ id }) => id !== movedId);

  return <AnnotationLayer layer={{ ...imageSize, shapes }} contentFit="contain" />;
};

const ActiveShape = ({ editor, imageSize }) => {
  const draggedShape = useStore(editor, ({ drag }) => drag?.shape);
  const selectedShape = useStore(editor, selectSelectedShape);
  const shapes = draggedShape ? [draggedShape] : [];

  return (
    <AnnotationLayer layer={{ ...imageSize, shapes }} contentFit="contain">
      {selectedShape && <SelectionFrame shape={draggedShape ?? selectedShape} />}
    </AnnotationLayer>
  );
};

/** An Svg is rasterized whole on any change, so the shape under the finger has one of its own. */
const EditorShapes = (layerProps) => (
  <>
    <RestingShapes {...layerProps} />
    <ActiveShape {...layerProps} />
  </>
);

export default EditorShapes;
