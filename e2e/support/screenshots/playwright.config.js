import path from 'node:path';

import { ROOT_DIRECTORY } from '../../../dev/stack/paths';
import baseConfig, { WEB_EXPORT_PROJECT } from '../../../playwright.config';

export default {
  ...baseConfig,
  testDir: path.join(ROOT_DIRECTORY, 'e2e/screenshots'),
  timeout: 900_000,
  use: { ...baseConfig.use, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE) },
  projects: [
    WEB_EXPORT_PROJECT,
    { name: 'screenshots', testMatch: '*.js', dependencies: [WEB_EXPORT_PROJECT.name] },
  ],
};
