import { createEditorState } from '../../../tools/domain/annotationEditor';
import { convertToImagePoint, panImage, scaleImage } from '../../../tools/domain/annotationZoom';

// Unzoomed, the image fills the width at a tenth of its size, 50 points from the top.
const sizes = { imageSize: { width: 3000, height: 4000 }, canvasSize: { width: 300, height: 500 } };
const CENTER = { focalX: 150, focalY: 250 };

const buildScaledState = (scaleChange, focalPoint = CENTER) =>
  scaleImage(createEditorState([]), { scaleChange, ...focalPoint, sizes });

it('keeps the pixel under the focal point there', () => {
  const { zoom } = buildScaledState(2, { focalX: 60, focalY: 200 });

  expect(convertToImagePoint({ x: 60, y: 200 }, zoom, sizes)).toEqual([600, 1500]);
});

it.each([
  [0.5, 1],
  [10, 4],
])('limits a scale of %d to %d', (scaleChange, expectedScale) => {
  expect(buildScaledState(scaleChange).zoom.scale).toBe(expectedScale);
});

it('moves a zoomed image with the fingers', () => {
  const { zoom } = panImage(buildScaledState(2), { changeX: 40, changeY: -20, sizes });

  expect(convertToImagePoint({ x: 190, y: 230 }, zoom, sizes)).toEqual([1500, 2000]);
});

it('stops panning at the corner of the image', () => {
  const { zoom } = panImage(buildScaledState(2), { changeX: 900, changeY: 900, sizes });

  expect(convertToImagePoint({ x: 0, y: 0 }, zoom, sizes)).toEqual([0, 0]);
});

it('drops the shape that the first finger began', () => {
  const state = { ...createEditorState([]), drag: { shape: {}, isMove: false } };

  expect(scaleImage(state, { scaleChange: 1.1, ...CENTER, sizes }).drag).toBeNull();
});
