import fs from 'node:fs';
import path from 'node:path';

import { LOCAL_DIRECTORY } from '../stack/paths';
import { DRAWN_SCENES } from './drawnScenes';

export const SCENE_DIRECTORY = path.join(LOCAL_DIRECTORY, 'scenes');
export const SCENE_NAMES = Object.keys(DRAWN_SCENES);
export const VIDEO_PATH = path.join(__dirname, 'video.mp4');

export const getDrawnScenePath = (name) => path.join(SCENE_DIRECTORY, `${name}.jpg`);

const listPhotos = (directory) => {
  const fileNames = fs.readdirSync(directory).filter((name) => /\.jpe?g$/i.test(name));
  if (fileNames.length === 0) {
    throw new Error(`DEV_PHOTO_DIRECTORY ${directory} contains no JPEG file`);
  }
  return fileNames.sort().map((fileName) => ({
    name: path.parse(fileName).name,
    filePath: path.resolve(directory, fileName),
  }));
};

/** The photos in DEV_PHOTO_DIRECTORY if it is set, else the drawn scenes. */
export const listScenes = () =>
  process.env.DEV_PHOTO_DIRECTORY
    ? listPhotos(process.env.DEV_PHOTO_DIRECTORY)
    : SCENE_NAMES.map((name) => ({ name, filePath: getDrawnScenePath(name) }));

/** The JPEG of a drawn scene, or of the photo that replaces it under DEV_PHOTO_DIRECTORY. */
export const readScene = (name) => {
  if (!SCENE_NAMES.includes(name)) {
    throw new Error(`Scene "${name}" is not one of ${SCENE_NAMES.join(', ')}`);
  }
  const scenes = listScenes();
  return fs.readFileSync(scenes[SCENE_NAMES.indexOf(name) % scenes.length].filePath);
};
