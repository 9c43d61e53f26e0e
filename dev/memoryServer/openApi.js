import fs from 'node:fs';

import { load as parseYaml } from 'js-yaml';
import { OpenAPIRouter, OpenAPIValidator } from 'openapi-backend';

import { OPENAPI_PATH } from '../stack/paths';

const document = parseYaml(fs.readFileSync(OPENAPI_PATH, 'utf8'));

const convertSchemaNode = (key, node) => {
  if (node?.$ref) {
    return document.components.schemas[node.$ref.split('/').at(-1)];
  }
  // Ajv accepts `nullable` only beside `type`.
  if (node?.nullable && !node.type) {
    return { anyOf: [{ ...node, nullable: undefined }, { type: 'null' }] };
  }
  return node;
};

// OpenAPIBackend.init would resolve the references, but through an import() that Jest can't run.
const definition = JSON.parse(JSON.stringify(document, convertSchemaNode));

export const router = new OpenAPIRouter({ definition });

export const validator = new OpenAPIValidator({
  definition,
  router,
  lazyCompileValidators: true,
  ajvOpts: { validateFormats: false },
});
