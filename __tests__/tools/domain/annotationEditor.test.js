import { MAX_SHAPE_COUNT } from '../../../constants/annotation';
import {
  continueDrag,
  createEditorState,
  deleteSelection,
  endDrag,
  redoEdit,
  saveText,
  setColor,
  setSelection,
  setTool,
  setTouchOrigin,
  startDrag,
  undoEdit,
} from '../../../tools/domain/annotationEditor';
import { computeShapeBox } from '../../../tools/domain/annotationShapes';

const imageSize = { width: 16_000, height: 12_000 };
const tolerance = 100;
const BOX = {
  id: 'box',
  type: 'rectangle',
  color: '#FF3B30',
  strokeWidth: 30,
  points: [
    [1000, 1000],
    [2000, 2000],
  ],
};
const EMPTY_STATE = createEditorState([]);
const BOX_STATE = createEditorState([BOX]);
const SELECTED_STATE = setSelection(BOX_STATE, BOX.id);

const holdDrag = (state, [origin, ...points]) =>
  points.reduce(
    (current, point) => continueDrag(current, { point, imageSize }),
    startDrag(setTouchOrigin(state, origin), { id: 'x'.repeat(36), imageSize, tolerance }),
  );
const runDrag = (state, ...points) => endDrag(holdDrag(state, points), { tolerance });

it.each(['arrow', 'circle', 'rectangle'])('stores the two ends of a dragged %s', (tool) => {
  const { shapes } = runDrag(setTool(EMPTY_STATE, tool), [1000, 1000], [50, 70], [2000, 2000]);

  expect(shapes).toMatchObject([{ type: tool, points: BOX.points }]);
});

it('stops a shape at the edge of the photo', () => {
  expect(runDrag(EMPTY_STATE, [100, 100], [-500, 13_000]).shapes[0].points[1]).toEqual([0, 12_000]);
});

it('ignores a drag that is too short to be meant', () => {
  expect(runDrag(EMPTY_STATE, [100, 100], [110, 110]).shapes).toEqual([]);
});

it('leaves the saved shapes untouched during a drag', () => {
  expect(holdDrag(BOX_STATE, BOX.points).shapes).toBe(BOX_STATE.shapes);
});

it('draws over a shape that is not selected', () => {
  expect(runDrag(BOX_STATE, [1500, 1500], [3000, 3000]).shapes).toHaveLength(2);
});

it('moves the selected shape with the finger', () => {
  const { shapes } = runDrag(SELECTED_STATE, [1500, 1500], [1800, 1400]);

  expect(shapes.map(computeShapeBox)).toEqual([{ x: 1300, y: 900, width: 1000, height: 1000 }]);
});

it('keeps a moved shape on the photo', () => {
  const { shapes } = runDrag(SELECTED_STATE, [1500, 1500], [-9000, 1500]);

  expect(computeShapeBox(shapes[0])).toMatchObject({ x: 0, width: 1000 });
});

it('recolors the selected shape', () => {
  expect(setColor(SELECTED_STATE, '#FFD60A').shapes[0].color).toBe('#FFD60A');
});

it('undoes a deletion', () => {
  expect(undoEdit(deleteSelection(SELECTED_STATE)).shapes).toEqual([BOX]);
});

it('redoes an undone deletion', () => {
  expect(redoEdit(undoEdit(deleteSelection(SELECTED_STATE))).shapes).toEqual([]);
});

it('has nothing to redo after a new edit', () => {
  const undoneState = undoEdit(deleteSelection(SELECTED_STATE));

  expect(runDrag(undoneState, ...BOX.points).redoStack).toEqual([]);
});

it('keeps a label that is placed in a corner on the photo', () => {
  const { shapes } = saveText(EMPTY_STATE, { id: 'a', point: [0, 0], text: 'Leak', imageSize });

  const { x, y } = computeShapeBox(shapes[0]);
  expect(Math.min(x, y)).toBeGreaterThan(-1);
});

it('adds no shape past the limit', () => {
  const fullState = createEditorState(Array(MAX_SHAPE_COUNT).fill(BOX));

  expect(runDrag(fullState, ...BOX.points).shapes).toHaveLength(MAX_SHAPE_COUNT);
});

it('keeps a full layer of long scribbles under the 1 MiB body limit', () => {
  const scribble = Array.from({ length: 3000 }, (_, index) => [
    12_000 + index + 900 * Math.cos(index / 35),
    11_000 + 900 * Math.sin(index / 35),
  ]);

  const [shape] = runDrag(setTool(EMPTY_STATE, 'freehand'), ...scribble).shapes;

  expect(JSON.stringify(Array(MAX_SHAPE_COUNT).fill(shape)).length).toBeLessThan(2 ** 20);
});
