// npm run screenshots -- [area...] [--theme light] [--language es,fr] [--size small] [--all]
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  clearScreenshots,
  listGroupDirectories,
} from '../../e2e/support/screenshots/screenshotFiles';
import { writeContactSheets } from '../../e2e/support/screenshots/writeContactSheets';
import { LANGUAGE_TAGS, SCREENSHOT_SIZES, THEMES } from '../../e2e/support/variants';
import { exitWithMessage } from '../stack/commands';

const SCENARIO_DIRECTORY = 'e2e/screenshots';
const CONFIG_PATH = 'e2e/support/screenshots/playwright.config.js';

const { values: options, positionals: requestedAreas } = parseArgs({
  allowPositionals: true,
  options: {
    all: { type: 'boolean' },
    theme: { type: 'string' },
    language: { type: 'string' },
    size: { type: 'string' },
    scale: { type: 'string', default: '1' },
    grep: { type: 'string', default: '.' },
  },
});

const checkChoices = (name, values, choices) => {
  const unknownValue = values.find((value) => !choices.includes(value));
  if (unknownValue) {
    exitWithMessage(`${name} "${unknownValue}" is not one of ${choices.join(', ')}.`);
  }
  return values;
};

const selectValues = (name, choices) => {
  const defaultValues = options.all ? choices : choices.slice(0, 1);
  return checkChoices(name, options[name]?.split(',') ?? defaultValues, choices);
};

const selectVariants = () =>
  selectValues('size', Object.keys(SCREENSHOT_SIZES)).flatMap((size) =>
    selectValues('language', Object.keys(LANGUAGE_TAGS)).flatMap((language) =>
      selectValues('theme', THEMES).map((theme) => ({ theme, language, size })),
    ),
  );

const selectAreas = () => {
  const areas = fs.readdirSync(SCENARIO_DIRECTORY).map((name) => path.parse(name).name);
  return requestedAreas.length > 0 ? checkChoices('area', requestedAreas, areas) : areas;
};

const takeScreenshots = async () => {
  const areas = selectAreas();
  const env = {
    ...process.env,
    SCREENSHOT_VARIANTS: JSON.stringify(selectVariants()),
    SCREENSHOT_SCALE: options.scale,
  };
  const scenarioPaths = areas.map((area) => `${SCENARIO_DIRECTORY}/${area}.js`);

  areas.forEach(clearScreenshots);
  const { status } = spawnSync(
    'playwright',
    ['test', '--config', CONFIG_PATH, '--grep', options.grep, ...scenarioPaths],
    { env, stdio: 'inherit' },
  );
  for (const area of areas) {
    const sheetPaths = await Promise.all(listGroupDirectories(area).map(writeContactSheets));
    console.log(sheetPaths.flat().join('\n'));
  }
  process.exitCode = status ?? 1;
};

takeScreenshots();
