import { spawn } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';

import { createInbox } from '../../dev/smtp/createInbox';
import { startSmtpServer } from '../../dev/smtp/startSmtpServer';
import { DEV_DIRECTORY, PYTHON_PATH, SERVER_DIRECTORY } from '../../dev/stack/paths';
import { API_ARGUMENTS, checkPortsAreFree } from '../../dev/stack/processes';
import { getLoopbackUrl } from '../../dev/stack/settings';
import { waitForUrl } from '../../dev/stack/waitUntil';
import { runProgram, stopProcess } from './processes';

/**
 * Creates an empty, migrated database and an SMTP server for settings from getIsolatedSettings.
 * The caller starts the server's processes. `overrides` replaces variables for one process.
 * With isDataKept, the database of an earlier run is not emptied.
 */
export const createStack = async (settings, { isDataKept = false } = {}) => {
  const { ports, dataDirectory, environment } = settings;
  const inbox = createInbox();
  const children = [];

  const getOptions = (overrides) => ({
    cwd: SERVER_DIRECTORY,
    env: { ...environment, ...overrides },
  });
  const runPython = (args, overrides) => runProgram(PYTHON_PATH, args, getOptions(overrides));

  const startPython = (args, overrides) => {
    const child = spawn(PYTHON_PATH, args, { ...getOptions(overrides), stdio: 'inherit' });
    children.push(child);
    return child;
  };

  const startApi = async ({ port = ports.api, overrides } = {}) => {
    const child = startPython([...API_ARGUMENTS, '--port', String(port)], overrides);
    await waitForUrl(`${getLoopbackUrl(port)}/health`);
    return child;
  };

  const stopProcesses = () => Promise.all(children.splice(0).map((child) => stopProcess(child)));

  const eraseData = async () => {
    await runPython([path.join(DEV_DIRECTORY, 'stack/drop_database.py')]);
    await fs.rm(dataDirectory, { recursive: true, force: true });
  };

  await checkPortsAreFree([ports.api, ports.smtp]);
  if (!isDataKept) await eraseData();
  await runPython(['manage.py', 'create_database']);
  await runPython(['manage.py', 'migrate']);
  const smtpServer = await startSmtpServer({ port: ports.smtp, inbox });
  process.once('exit', () => children.forEach((child) => child.kill()));

  return {
    settings,
    server: { apiUrl: getLoopbackUrl(ports.api), inbox, fetch },
    smtpServer,
    runPython,
    startPython,
    startApi,
    stopProcesses,
    eraseData,
    dispose: async () => {
      await stopProcesses();
      smtpServer.close();
      await eraseData();
    },
  };
};
