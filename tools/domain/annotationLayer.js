import { MAX_FLATTENED_EDGE_PX } from '../../constants/annotation';

const isLandscape = ({ width, height }) => width > height;

/**
 * Returns the size of the upright photo, in which a layer's coordinates are given, or null while it
 * is unknown. displayedSize is that of any upright copy. It corrects a size that a camera or picker
 * reported before applying the EXIF rotation.
 */
export const getLayerSize = (capture, displayedSize) => {
  const { width, height } = capture.annotation?.layer ?? capture;
  if (!width || !height) return displayedSize;
  const isRotated =
    !capture.annotation && displayedSize && isLandscape(displayedSize) !== isLandscape(capture);
  return isRotated ? { width: height, height: width } : { width, height };
};

export const getFlattenedSize = ({ width, height }) => {
  const scale = Math.min(1, MAX_FLATTENED_EDGE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
};
