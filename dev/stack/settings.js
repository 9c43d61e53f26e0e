import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { LOCAL_DIRECTORY, ROOT_DIRECTORY } from './paths';

const DEFAULT_PORT = 8000;
export const E2E_PORT_OFFSET = 10;
const REDIS_DATABASE_COUNT = 16;
const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];
const ENV_FILE_PATH = path.join(ROOT_DIRECTORY, '.env');

if (fs.existsSync(ENV_FILE_PATH)) {
  process.loadEnvFile(ENV_FILE_PATH);
}

const getPorts = (apiPort) => ({
  api: apiPort,
  preview: apiPort + 1,
  smtp: apiPort + 2,
  phoneMetro: apiPort + 3,
  previewMetro: apiPort + 4,
});

const findLanAddress = () =>
  Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1';

/** The environment and .env, with a local default for each server setting that they leave unset. */
export const getDevSettings = () => {
  const ports = getPorts(Number(process.env.PORT || DEFAULT_PORT));
  const dataDirectory = path.join(LOCAL_DIRECTORY, 'dev');
  const environment = {
    APP_ENV: 'development',
    LOG_LEVEL: 'WARNING',
    DATABASE_URL: 'postgres://127.0.0.1:5432/field_job_photo',
    REDIS_URL: 'redis://127.0.0.1:6379/0',
    EMAIL_URL: `smtp://127.0.0.1:${ports.smtp}`,
    PUBLIC_URL: `http://${findLanAddress()}:${ports.api}`,
    MEDIA_ROOT: path.join(dataDirectory, 'media'),
    ...process.env,
  };
  const usesFakeSmtp = !process.env.EMAIL_URL;
  const isLoopbackOnly = LOOPBACK_HOSTNAMES.includes(new URL(environment.PUBLIC_URL).hostname);
  return { isLoopbackOnly, ports, dataDirectory, environment, usesFakeSmtp };
};

const addDatabaseSuffix = (databaseUrl, suffix) => {
  const url = new URL(databaseUrl);
  url.pathname += `_${suffix}`;
  return url.href;
};

const addRedisIndexOffset = (redisUrl, offset) => {
  const url = new URL(redisUrl);
  url.pathname = `/${(Number(url.pathname.slice(1)) + offset) % REDIS_DATABASE_COUNT}`;
  return url.href;
};

/** Settings that share no port, database, queue or directory with `npm run dev`. */
export const getIsolatedSettings = ({ name, portOffset, redisIndexOffset }) => {
  const devSettings = getDevSettings();
  const ports = getPorts(devSettings.ports.api + portOffset);
  const dataDirectory = path.join(LOCAL_DIRECTORY, name);
  const environment = {
    ...devSettings.environment,
    DATABASE_URL: addDatabaseSuffix(devSettings.environment.DATABASE_URL, name),
    REDIS_URL: addRedisIndexOffset(devSettings.environment.REDIS_URL, redisIndexOffset),
    EMAIL_URL: `smtp://127.0.0.1:${ports.smtp}`,
    PUBLIC_URL: `http://127.0.0.1:${ports.api}`,
    MEDIA_ROOT: path.join(dataDirectory, 'media'),
  };
  return { isLoopbackOnly: true, ports, dataDirectory, environment, usesFakeSmtp: true };
};

export const getE2eSettings = () =>
  getIsolatedSettings({ name: 'e2e', portOffset: E2E_PORT_OFFSET, redisIndexOffset: 1 });

export const getLoopbackUrl = (port) => `http://127.0.0.1:${port}`;
