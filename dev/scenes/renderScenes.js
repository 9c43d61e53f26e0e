import fs from 'node:fs';

import sharp from 'sharp';

import { DRAWN_SCENES } from './drawnScenes';
import { getDrawnScenePath, SCENE_DIRECTORY, SCENE_NAMES } from './sceneFiles';

const renderScene = async (name) => {
  const svg = Buffer.from(DRAWN_SCENES[name]().buildSvg());
  fs.writeFileSync(getDrawnScenePath(name), await sharp(svg).jpeg({ quality: 85 }).toBuffer());
};

/** Renders the drawn scenes that .local/scenes does not hold yet. */
export const renderScenes = async () => {
  if (process.env.DEV_PHOTO_DIRECTORY) {
    return;
  }
  fs.mkdirSync(SCENE_DIRECTORY, { recursive: true });
  const missingNames = SCENE_NAMES.filter((name) => !fs.existsSync(getDrawnScenePath(name)));
  if (missingNames.length > 0) {
    console.log(`Drawing ${missingNames.length} job-site scenes…`);
  }
  await Promise.all(missingNames.map(renderScene));
};
