import { createMemoryServer } from '../../dev/memoryServer/createMemoryServer';
import { router, validator } from '../../dev/memoryServer/openApi';
import { test as baseTest, expect } from './fixtures';
import { djangoServer } from './server';

const checkResponseSchema = async (url, method, response) => {
  const operation = router.matchOperation({ method, path: new URL(url).pathname, headers: {} });
  const { errors } = validator.validateResponse(await response.json(), operation, response.status);
  expect(errors, `schema errors in the response of ${operation.operationId}`).toBeNull();
};

const addSchemaCheck = ({ fetch = globalThis.fetch, ...server }) => ({
  ...server,
  fetch: async (url, options) => {
    const response = await fetch(url, options);
    if (response.headers.get('Content-Type')?.startsWith('application/json')) {
      await checkResponseSchema(url, options.method, response.clone());
    }
    return response;
  },
});

/** Runs a test on Django and on the in-memory server, and checks each JSON reply's schema. */
export const test = baseTest.extend({
  usesMemoryServer: [false, { option: true }],
  server: ({ usesMemoryServer }, provide) =>
    provide(addSchemaCheck(usesMemoryServer ? createMemoryServer() : djangoServer)),
});

export const readError = async (response) => ({
  status: response.status,
  ...(await response.json()),
});

export { expect };
