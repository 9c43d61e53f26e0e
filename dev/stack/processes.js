import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';

import { concurrently } from 'concurrently';

import { EXPO_ENVIRONMENT, exitWithMessage } from './commands';
import { DEV_DIRECTORY, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';

// A keep-alive longer than the clients' keeps them from reusing a connection as it closes.
export const API_ARGUMENTS = [
  ...['-m', 'uvicorn', 'config.asgi:application', '--log-level', 'warning'],
  ...['--timeout-keep-alive', '75', '--timeout-graceful-shutdown', '2'],
];
export const CELERY_ARGUMENTS = ['-m', 'celery', '--app', 'config', '--quiet'];

const API_COMMAND = `.venv/bin/python ${API_ARGUMENTS.join(' ')}`;
const WORKER_COMMAND = `.venv/bin/python ${CELERY_ARGUMENTS.join(' ')} worker`;

export const checkPortsAreFree = async (ports) => {
  for (const port of ports) {
    const server = net.createServer().listen(port, '127.0.0.1');
    try {
      await once(server, 'listening');
    } catch {
      exitWithMessage(`Port ${port} is in use: stop the program on it, or set PORT in .env.`);
    }
    await once(server.close(), 'close');
  }
};

/** The API, and one worker per queue so that thumbnails never wait behind an export. */
export const getServerProcesses = ({ isLoopbackOnly, ports, dataDirectory, environment }) => {
  fs.mkdirSync(dataDirectory, { recursive: true });
  const schedulePath = path.relative(SERVER_DIRECTORY, path.join(dataDirectory, 'beat-schedule'));
  const commands = {
    api: `${API_COMMAND} --host ${isLoopbackOnly ? '127.0.0.1' : '0.0.0.0'} --port ${ports.api}`,
    worker: `${WORKER_COMMAND} --queues default --hostname default@%h --concurrency 2 --beat --schedule ${schedulePath}`,
    'slow-worker': `${WORKER_COMMAND} --queues slow --hostname slow@%h --concurrency 1`,
  };
  return Object.entries(commands).map(([name, command]) => ({
    name,
    command,
    cwd: SERVER_DIRECTORY,
    env: environment,
  }));
};

export const getPhoneMetroProcess = ({ isLoopbackOnly, ports, environment }) => ({
  name: 'phone',
  command: `expo start --dev-client --host ${isLoopbackOnly ? 'localhost' : 'lan'} --port ${ports.phoneMetro}`,
  cwd: ROOT_DIRECTORY,
  env: {
    ...EXPO_ENVIRONMENT,
    EXPO_PUBLIC_API_URL: environment.PUBLIC_URL,
    REACT_NATIVE_PACKAGER_HOSTNAME: new URL(environment.PUBLIC_URL).hostname,
    ...process.env,
  },
});

export const getPreviewMetroProcess = ({ ports }) => ({
  name: 'preview',
  command: `expo start --host localhost --port ${ports.previewMetro}`,
  cwd: DEV_DIRECTORY,
  env: EXPO_ENVIRONMENT,
});

/** Starts the processes. Ctrl-C, an uncaught error or the end of any one of them ends them all. */
export const startProcesses = (processes) => {
  // exec replaces the shell, so that this process waits for each program to finish its shutdown.
  const definitions = processes.map(({ command, ...rest }) => ({
    ...rest,
    command: `exec ${command}`,
  }));
  const { commands, result } = concurrently(definitions, {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
  });
  let isStopping = false;
  process.on('uncaughtException', (error) => {
    // With the terminal gone, printing the error raises another one.
    if (isStopping) return;
    isStopping = true;
    console.error(error);
    commands.forEach((command) => command.kill());
  });
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
};
