import fs from 'node:fs';
import path from 'node:path';

// The headless shell comes first, because it starts no browser interface for each phone.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** CHROMIUM_PATH, else the Chromium on PATH. Given neither, Playwright uses its own download. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  EXECUTABLE_NAMES.flatMap((name) =>
    process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  ).find((executablePath) => fs.existsSync(executablePath));
