import { clampNumber, fitSize } from './geometry';

// A zoom enlarges the fitted image about the center of the canvas by `scale`, then moves it by x
// and y. `sizes` is {imageSize, canvasSize}.

const MAX_SCALE = 4;

export const INITIAL_ZOOM = { scale: 1, x: 0, y: 0 };

/** Keeps the image over the canvas, and drops any shape that the first of two fingers began. */
const setZoom = (state, { scale, x, y }, { imageSize, canvasSize }) => {
  const fittedSize = fitSize(imageSize, canvasSize);
  const clampOffset = (offset, dimension) => {
    const maxOffset = Math.max(0, (fittedSize[dimension] * scale - canvasSize[dimension]) / 2);
    return clampNumber(offset, -maxOffset, maxOffset);
  };
  const zoom = { scale, x: clampOffset(x, 'width'), y: clampOffset(y, 'height') };
  return { ...state, zoom, drag: null };
};

/** Multiplies the scale by scaleChange. The pixel under focalX and focalY stays there. */
export const scaleImage = (state, { scaleChange, focalX, focalY, sizes }) => {
  const { zoom } = state;
  const scale = clampNumber(zoom.scale * scaleChange, 1, MAX_SCALE);
  const scaleOffset = (offset, focalOffset) =>
    focalOffset + ((offset - focalOffset) * scale) / zoom.scale;
  const x = scaleOffset(zoom.x, focalX - sizes.canvasSize.width / 2);
  const y = scaleOffset(zoom.y, focalY - sizes.canvasSize.height / 2);
  return setZoom(state, { scale, x, y }, sizes);
};

export const panImage = (state, { changeX, changeY, sizes }) => {
  const { scale, x, y } = state.zoom;
  return setZoom(state, { scale, x: x + changeX, y: y + changeY }, sizes);
};

export const computePixelsPerPoint = (zoom, { imageSize, canvasSize }) =>
  imageSize.width / (fitSize(imageSize, canvasSize).width * zoom.scale);

/** Converts a position on the canvas to a point in the pixels of the image. */
export const convertToImagePoint = ({ x, y }, zoom, sizes) => {
  const { imageSize, canvasSize } = sizes;
  const pixelsPerPoint = computePixelsPerPoint(zoom, sizes);
  return [
    imageSize.width / 2 + (x - canvasSize.width / 2 - zoom.x) * pixelsPerPoint,
    imageSize.height / 2 + (y - canvasSize.height / 2 - zoom.y) * pixelsPerPoint,
  ];
};
