import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { getDevSettings } from './settings';

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const exitWithMessage = (message) => {
  console.error(message);
  process.exit(1);
};

/** Runs a program to its end. If it fails, this process exits with the same status. */
export const runCommand = (command, args, options = {}) => {
  const { status, error } = spawnSync(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
};

export const runPython = (args, { environment } = getDevSettings()) => {
  if (!fs.existsSync(path.join(path.dirname(PYTHON_PATH), 'django-admin'))) {
    exitWithMessage("The server's packages are not installed: run `poetry -C server install`.");
  }
  runCommand(PYTHON_PATH, args, { cwd: SERVER_DIRECTORY, env: environment });
};

/** Exits with one line that names the variable if PostgreSQL or Redis does not answer. */
export const createDatabase = (settings) => runPython(['manage.py', 'create_database'], settings);

export const prepareDatabase = (settings) => {
  createDatabase(settings);
  runPython(['manage.py', 'migrate', '--verbosity=0'], settings);
};
