// Generates the OpenAPI file from the server's code, and the app's types and text limits from it.
// With --check it changes no committed file, and fails if one is stale.
import fs from 'node:fs';
import path from 'node:path';

import { load as parseYaml } from 'js-yaml';

import { exitWithMessage, runCommand, runPython } from '../stack/commands';
import { LOCAL_DIRECTORY, ROOT_DIRECTORY } from '../stack/paths';

const SCHEMA_FILE = 'server/openapi.yaml';
const TYPES_FILE = 'tools/api/schema.d.ts';
const MAX_LENGTHS_FILE = 'constants/maxLengths.json';
const GENERATED_FILES = [SCHEMA_FILE, TYPES_FILE, MAX_LENGTHS_FILE];

const getMaxLengths = (schemaPath) => {
  const { schemas } = parseYaml(fs.readFileSync(schemaPath, 'utf8')).components;
  const maxLengths = {};
  for (const [schemaName, { properties = {} }] of Object.entries(schemas)) {
    for (const [field, { maxLength }] of Object.entries(properties)) {
      if (maxLength) {
        maxLengths[schemaName] = { ...maxLengths[schemaName], [field]: maxLength };
      }
    }
  }
  return maxLengths;
};

const generateFiles = (outputDirectory) => {
  const schemaPath = path.join(outputDirectory, SCHEMA_FILE);
  const typesPath = path.join(outputDirectory, TYPES_FILE);
  for (const file of GENERATED_FILES) {
    fs.mkdirSync(path.join(outputDirectory, path.dirname(file)), { recursive: true });
  }
  runPython(['manage.py', 'spectacular', '--validate', '--fail-on-warn', '--file', schemaPath]);
  runCommand('openapi-typescript', [schemaPath, '--output', typesPath]);
  fs.writeFileSync(
    path.join(outputDirectory, MAX_LENGTHS_FILE),
    `${JSON.stringify(getMaxLengths(schemaPath), null, 2)}\n`,
  );
};

const readText = (directory, file) => fs.readFileSync(path.join(directory, file), 'utf8');

const checkFiles = () => {
  const expectedDirectory = path.join(LOCAL_DIRECTORY, 'api');
  generateFiles(expectedDirectory);
  for (const file of GENERATED_FILES) {
    if (readText(ROOT_DIRECTORY, file) !== readText(expectedDirectory, file)) {
      exitWithMessage(`${file} is stale: run \`npm run api:generate\`.`);
    }
  }
};

if (process.argv.includes('--check')) {
  checkFiles();
} else {
  generateFiles(ROOT_DIRECTORY);
}
