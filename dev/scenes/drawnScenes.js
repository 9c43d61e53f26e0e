import { BRICK, SIDING } from './drawing/materials';
import { drawHouse } from './subjects/houses';
import { drawChimney, drawGutter, drawRoof } from './subjects/roofs';
import { drawKitchen, drawWallFraming } from './subjects/rooms';
import { drawBreakerPanel, drawSinkPlumbing, drawWaterHeater } from './subjects/utilities';
import { drawCeilingStain, drawMoistureMeter } from './subjects/waterDamage';
import { drawCondenser, drawFence } from './subjects/yards';

export const DRAWN_SCENES = {
  'house-front': () =>
    drawHouse({
      cameraX: 7,
      cladding: SIDING,
      roofColor: '#4d5560',
      doorColor: '#b5372c',
      shutterColor: '#24364a',
      hasLadder: true,
    }),
  'roof-damage': () => drawRoof({ isDamaged: true }),
  gutter: drawGutter,
  chimney: drawChimney,
  'ceiling-stain': drawCeilingStain,
  kitchen: drawKitchen,
  'breaker-panel': drawBreakerPanel,
  'house-brick': () =>
    drawHouse({
      cameraX: -7,
      cladding: BRICK,
      roofColor: '#55504b',
      doorColor: '#23483a',
      shutterColor: '#26292e',
      treeColor: '#c0822c',
    }),
  'wall-framing': drawWallFraming,
  'sink-plumbing': drawSinkPlumbing,
  condenser: drawCondenser,
  'roof-new': () => drawRoof({ isDamaged: false }),
  'moisture-meter': drawMoistureMeter,
  'water-heater': drawWaterHeater,
  'house-cottage': () =>
    drawHouse({
      cameraX: -5,
      cladding: { ...SIDING, color: '#e5cf94' },
      roofColor: '#7a5a48',
      doorColor: '#2f6076',
      shutterColor: '#4d6b4f',
    }),
  'fence-damage': () => drawFence({ isDamaged: true }),
  'fence-new': () => drawFence({ isDamaged: false }),
};
