import path from 'node:path';

import { ROOT_DIRECTORY } from '../../../dev/stack/paths';
import baseConfig from '../../../playwright.config';

export default {
  ...baseConfig,
  testDir: path.join(ROOT_DIRECTORY, 'e2e/screenshots'),
  timeout: 900_000,
  use: { ...baseConfig.use, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE) },
  projects: [{ name: 'screenshots', testMatch: '*.js' }],
};
