import { randomBytes } from 'node:crypto';

import { test as base } from '@playwright/test';

import { createPhone } from '../../__tests__/support/createPhone';
import { getIsolatedSettings } from '../../dev/stack/settings';
import { createTestTeam } from '../../e2e/support/accounts';
import { createStack } from './createStack';

export { expect } from '@playwright/test';

const FIRST_PORT_OFFSET = 20;
const PORTS_PER_STACK = 3;
const STACK_TIMEOUT_MS = 600_000;

/** Defines a fixture that lasts for a Playwright worker, from a value that has `dispose`. */
export const defineStackFixture = (createValue) => [
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async ({}, provide, workerInfo) => {
    const value = await createValue(workerInfo);
    await provide(value);
    await value.dispose();
  },
  { scope: 'worker', timeout: STACK_TIMEOUT_MS },
];

/** Starts one API process. No Celery worker runs, so tasks go nowhere. */
const startApiStack = async ({ parallelIndex }) => {
  const settings = getIsolatedSettings({
    name: `reliability${parallelIndex}`,
    portOffset: FIRST_PORT_OFFSET + PORTS_PER_STACK * parallelIndex,
    redisIndexOffset: 2,
  });
  Object.assign(settings.environment, {
    CELERY_BROKER_URL: 'memory://',
    LOG_LEVEL: 'ERROR',
    SECRET_KEY: randomBytes(32).toString('hex'),
  });
  const stack = await createStack(settings);
  await stack.startApi();
  return stack;
};

export const test = base.extend({
  stack: defineStackFixture(startApiStack),

  team: async ({ stack }, provide) => provide(await createTestTeam(stack.server)),

  startPhone: async ({ stack }, provide) => {
    const phones = [];
    await provide(async (options) => {
      const phone = await createPhone({ server: stack.server, ...options });
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.dispose()));
  },
});
