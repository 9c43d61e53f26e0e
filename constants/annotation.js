export const LAYER_VERSION = 1;
export const MAX_SHAPE_COUNT = 500;
export const MAX_FLATTENED_EDGE_PX = 3072;

export const ANNOTATION_COLORS = {
  red: '#FF3B30',
  yellow: '#FFD60A',
  green: '#30D158',
  blue: '#2F8CFF',
  white: '#FFFFFF',
  black: '#000000',
};
