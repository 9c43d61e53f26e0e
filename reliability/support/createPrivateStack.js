import fs from 'node:fs';
import path from 'node:path';

import { CELERY_ARGUMENTS } from '../../dev/stack/processes';
import { getIsolatedSettings } from '../../dev/stack/settings';
import { startPostgres, startRedis, startSeaweedFs } from './backends';
import { createStack } from './createStack';
import { runProgram } from './processes';

const PORT_OFFSET = 35;
// Offsets from the API's port.
const BACKEND_PORT_OFFSETS = { postgres: 5, redis: 6, seaweedFs: 7 };

/** Extends createStack with its own PostgreSQL and Redis and, with usesS3, its own SeaweedFS. */
export const createPrivateStack = async ({ name, usesS3 = false }) => {
  const settings = getIsolatedSettings({ name, portOffset: PORT_OFFSET, redisIndexOffset: 0 });
  const { ports, dataDirectory, environment } = settings;
  const backends = await Promise.all([
    startPostgres(ports.api + BACKEND_PORT_OFFSETS.postgres),
    startRedis(ports.api + BACKEND_PORT_OFFSETS.redis),
    ...(usesS3 ? [startSeaweedFs(ports.api + BACKEND_PORT_OFFSETS.seaweedFs)] : []),
  ]);
  const [postgres, redis] = backends;
  Object.assign(environment, { S3_BUCKET: '' }, ...backends.map((backend) => backend.environment));
  const disposeBackends = () => Promise.all(backends.map((backend) => backend.dispose()));
  const stack = await createStack(settings).catch(async (error) => {
    await disposeBackends();
    throw error;
  });

  const schedulePath = path.join(dataDirectory, 'beat-schedule');
  const createDirectory = (directoryName) => {
    const directory = path.join(dataDirectory, directoryName);
    fs.mkdirSync(directory, { recursive: true });
    return directory;
  };
  // A killed process leaves its temporary files behind.
  environment.TMPDIR = createDirectory('tmp');

  const runSql = async (query) =>
    (await runProgram('psql', ['-XAtc', query, environment.DATABASE_URL])).stdout;

  return {
    ...stack,
    runSql,
    countRows: async (fromClause) => Number(await runSql(`SELECT count(*) FROM ${fromClause}`)),
    postgres,
    redis,
    createDirectory,
    startWorker: ({ queues, nodeName = queues, args = [], overrides }) => {
      const options = ['--queues', queues, '--hostname', nodeName, '--concurrency', '2'];
      return stack.startPython([...CELERY_ARGUMENTS, 'worker', ...options, ...args], overrides);
    },
    schedulePath,
    startBeat: () => stack.startPython([...CELERY_ARGUMENTS, 'beat', '--schedule', schedulePath]),
    dispose: async () => {
      await stack.dispose();
      await disposeBackends();
    },
  };
};
