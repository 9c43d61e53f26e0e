import { TRIM } from '../drawing/materials';
import { SHADOW, shadeColor } from '../drawing/paint';

export const drawWindow = (wall, [u, v, width, height], glass = 'url(#glass)') => {
  wall.drawRectangle([u - 0.08, v - 0.16, width + 0.19, height + 0.22], SHADOW);
  wall.drawRectangle([u - 0.09, v - 0.09, width + 0.18, height + 0.18], TRIM);
  wall.drawRectangle([u - 0.015, v - 0.015, width + 0.03, height + 0.03], shadeColor(TRIM, 0.7));
  wall.drawRectangle([u, v, width, height], glass);
  wall.drawRectangle([u + width / 2 - 0.015, v, 0.03, height], TRIM);
  wall.drawRectangle([u, v + height / 2 - 0.025, width, 0.05], TRIM);
  wall.drawRectangle([u - 0.13, v - 0.13, width + 0.26, 0.05], shadeColor(TRIM, 1.05));
};

export const drawPanelDoor = (wall, [u, v, width, height], color) => {
  wall.drawRectangle([u, v, width, height], shadeColor(color, 0.55));
  wall.drawRectangle([u + 0.004, v + 0.004, width - 0.008, height - 0.008], color);
  wall.drawRectangle([u + 0.06, v + 0.06, width - 0.12, height - 0.12], shadeColor(color, 0.76));
  wall.drawRectangle([u + 0.068, v + 0.06, width - 0.128, height - 0.13], shadeColor(color, 0.95));
};

/** Draws a sticker with a coloured heading and lines that read as small print. */
export const drawLabel = (wall, [u, v, width, height], headingColor) => {
  wall.drawRectangle([u, v, width, height], '#f4f1e6');
  wall.drawRectangle([u, v + height * 0.8, width, height * 0.2], headingColor);
  [0.5, 0.8, 0.65, 0.8, 0.7].forEach((length, row) =>
    wall.drawRectangle(
      [u + width * 0.1, v + height * (0.1 + row * 0.13), width * length, height * 0.035],
      '#55585e',
    ),
  );
};
