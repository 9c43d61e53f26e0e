import { getFlattenedSize, getLayerSize } from '../../../tools/domain/annotationLayer';
import { findShapeAt } from '../../../tools/domain/annotationShapes';
import { getTextColor, wrapText } from '../../../tools/domain/annotationText';

const buildShape = (type, ...points) => ({ type, strokeWidth: 10, points });

describe('findShapeAt', () => {
  const arrow = buildShape('arrow', [400, 500], [600, 500]);
  const circle = buildShape('circle', [0, 0], [1000, 1000]);

  it('prefers a line under the finger to the circle around it', () => {
    expect(findShapeAt([arrow, circle], [500, 510], 20)).toBe(arrow);
  });

  it('finds a circle from inside', () => {
    expect(findShapeAt([arrow, circle], [500, 700], 20)).toBe(circle);
  });

  it('finds nothing beyond the tolerance', () => {
    expect(findShapeAt([arrow], [450, 530], 20)).toBeUndefined();
  });
});

describe('wrapText', () => {
  it('breaks at spaces', () => {
    expect(wrapText('Water stain on ceiling, two feet across')).toEqual([
      'Water stain on ceiling,',
      'two feet across',
    ]);
  });

  it('breaks a word that is longer than a line', () => {
    expect(wrapText('A'.repeat(30))).toEqual(['A'.repeat(24), 'A'.repeat(6)]);
  });
});

it.each([
  ['#FFD60A', '#000000'],
  ['#FF3B30', '#FFFFFF'],
])('writes on %s in %s', (backgroundColor, expectedColor) => {
  expect(getTextColor(backgroundColor)).toBe(expectedColor);
});

it('turns a size that was reported before the EXIF rotation upright', () => {
  const capture = { width: 4000, height: 3000, annotation: null };

  expect(getLayerSize(capture, { width: 360, height: 480 })).toEqual({ width: 3000, height: 4000 });
});

it('does not enlarge a small photo when flattening', () => {
  expect(getFlattenedSize({ width: 640, height: 480 })).toEqual({ width: 640, height: 480 });
});

it('flattens a large photo at 3,072 px on its long edge', () => {
  expect(getFlattenedSize({ width: 3000, height: 4000 })).toEqual({ width: 2304, height: 3072 });
});
