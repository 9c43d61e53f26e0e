import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const LOCAL_DIRECTORY = path.join(ROOT_DIRECTORY, '.local');

export const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.yaml');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
export const EXPO_PATH = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo');
