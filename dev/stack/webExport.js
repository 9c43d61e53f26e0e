import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { EXPO_ENVIRONMENT, runCommand } from './commands';
import { DEV_DIRECTORY, EXPO_PATH, LOCAL_DIRECTORY, ROOT_DIRECTORY } from './paths';

export const WEB_EXPORT_DIRECTORY = path.join(LOCAL_DIRECTORY, 'web');

const SOURCE_HASH_PATH = path.join(WEB_EXPORT_DIRECTORY, 'source-hash.txt');
const SOURCE_PATHS = [
  'App.js',
  'package-lock.json',
  'assets',
  'components',
  'constants',
  'dev',
  'locales',
  'tools',
];
const UNBUNDLED_PATH_PATTERN =
  /^dev\/(\.expo|apiClient|memoryServer|node_modules|scenes|scripts|seed|smtp|stack)$|\.d\.ts$/;

const listSourceFiles = (relativePath) => {
  const absolutePath = path.join(ROOT_DIRECTORY, relativePath);
  if (UNBUNDLED_PATH_PATTERN.test(relativePath)) {
    return [];
  }
  return fs.statSync(absolutePath).isDirectory()
    ? fs.readdirSync(absolutePath).flatMap((name) => listSourceFiles(`${relativePath}/${name}`))
    : [absolutePath];
};

const computeSourceHash = () => {
  const hash = createHash('sha256');
  for (const filePath of SOURCE_PATHS.flatMap(listSourceFiles)) {
    hash.update(filePath).update(fs.readFileSync(filePath));
  }
  return hash.digest('hex');
};

/** Exports the browser preview, unless the last export was made from the same sources. */
export const updateWebExport = () => {
  const sourceHash = computeSourceHash();
  if (fs.existsSync(SOURCE_HASH_PATH) && fs.readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash) {
    return;
  }
  // Without minification, the stack trace of a page error names the app's functions.
  runCommand(
    EXPO_PATH,
    ['export', '--platform', 'web', '--no-minify', '--output-dir', WEB_EXPORT_DIRECTORY],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  fs.writeFileSync(SOURCE_HASH_PATH, sourceHash);
};
