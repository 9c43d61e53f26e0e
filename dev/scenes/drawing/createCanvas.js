import { DEFINITIONS, shadeColor, VIGNETTE } from './paint';
import {
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from './vectors';

const WIDTH_PX = 1200;
const HEIGHT_PX = 1600;
const NEAR_DEPTH_M = 0.15;

const clipToNearPlane = (points) =>
  points.flatMap((point, index) => {
    const next = points[(index + 1) % points.length];
    const keptPoints = point[2] >= NEAR_DEPTH_M ? [point] : [];
    const fraction = (NEAR_DEPTH_M - point[2]) / (next[2] - point[2]);
    return fraction > 0 && fraction < 1
      ? [...keptPoints, addVectors(point, scaleVector(subtractVectors(next, point), fraction))]
      : keptPoints;
  });

/**
 * An SVG picture seen in perspective. Points are [right, up, away] in metres, and a later shape
 * covers an earlier one. A style is a fill, or an object of SVG attributes.
 */
export const createCanvas = ({ position, target, focalLengthPx = 1400 }) => {
  const forward = normalizeVector(subtractVectors(target, position));
  const right = normalizeVector(computeCrossProduct([0, 1, 0], forward));
  const up = computeCrossProduct(forward, right);
  const elements = [];
  let randomState = 20_231;

  const convertToCameraSpace = (point) =>
    [right, up, forward].map((axis) => computeDotProduct(subtractVectors(point, position), axis));

  const projectPoint = ([x, y, depth]) =>
    [WIDTH_PX / 2 + (x * focalLengthPx) / depth, HEIGHT_PX / 2 - (y * focalLengthPx) / depth].map(
      (value) => value.toFixed(1),
    );

  const addElement = (tag, attributes) => {
    const pairs = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
    elements.push(`<${tag} ${pairs.join(' ')}/>`);
  };

  // Rendering time grows with the element count, so tiles and leaves share one path per shade.
  const drawPolygons = (polygons, style) =>
    addElement('path', {
      d: polygons
        .map((points) => clipToNearPlane(points.map(convertToCameraSpace)))
        .filter((points) => points.length > 0)
        .map((points) => `M${points.map(projectPoint).join(' ')}Z`)
        .join(''),
      ...(typeof style === 'string' ? { fill: style } : style),
    });

  return {
    position,
    addElement,
    // A Lehmer generator with a fixed seed, so that a scene is the same on every run.
    getRandom: (minimum, maximum) => {
      randomState = (randomState * 16_807) % 2_147_483_647;
      return minimum + ((maximum - minimum) * randomState) / 2_147_483_647;
    },
    drawPolygon: (points, style) => drawPolygons([points], style),
    /** Draws many [{points, shade}] of one colour, the lightest on top. */
    drawShadedPolygons: (polygons, color, shadeStep) => {
      const getLevel = ({ shade }) => Math.round(shade / shadeStep);
      for (const level of [...new Set(polygons.map(getLevel))].sort((a, b) => a - b)) {
        const matches = polygons.filter((polygon) => getLevel(polygon) === level);
        drawPolygons(
          matches.map(({ points }) => points),
          shadeColor(color, level * shadeStep),
        );
      }
    },
    drawLine: (points, widthM, color, attributes) =>
      addElement('polyline', {
        points: points.map(convertToCameraSpace).map(projectPoint).join(' '),
        fill: 'none',
        stroke: color,
        'stroke-width': (widthM * focalLengthPx) / convertToCameraSpace(points[0])[2],
        'stroke-linejoin': 'round',
        ...attributes,
      }),
    buildSvg: () =>
      `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}">` +
      `<defs>${DEFINITIONS}</defs>${elements.join('')}${VIGNETTE}</svg>`,
  };
};
