// A screenshot is stored as <area>/<group>/<state>.jpg. A group is a variant, such as dark-en-phone.
import fs from 'node:fs';
import path from 'node:path';

import { LOCAL_DIRECTORY } from '../../../dev/stack/paths';

export const JPEG_QUALITY = 92;

const getAreaDirectory = (area) => path.join(LOCAL_DIRECTORY, 'screenshots', area);

export const saveScreenshot = ({ area, group, state }, jpeg) => {
  const directory = path.join(getAreaDirectory(area), group);
  fs.mkdirSync(directory, { recursive: true });
  fs.writeFileSync(path.join(directory, `${state.replace(/\W+/g, '-')}.jpg`), jpeg);
};

export const clearScreenshots = (area) => {
  fs.rmSync(getAreaDirectory(area), { recursive: true, force: true });
  fs.mkdirSync(getAreaDirectory(area), { recursive: true });
};

export const listGroupDirectories = (area) =>
  fs.readdirSync(getAreaDirectory(area)).map((group) => path.join(getAreaDirectory(area), group));

/** The screenshots of one group, in the order in which they were taken. */
export const listScreenshotPaths = (groupDirectory) =>
  fs
    .readdirSync(groupDirectory)
    .map((name) => path.join(groupDirectory, name))
    .sort((a, b) => fs.statSync(a).mtimeMs - fs.statSync(b).mtimeMs);
