import { createProject } from '../../dev/apiClient/projects';
import { createPrivateStack } from '../support/createPrivateStack';
import { defineStackFixture, test as base } from '../support/fixtures';
import { setResourceLimit } from '../support/processes';

export { expect } from '../support/fixtures';

const API_MEMORY_CAP_BYTES = 512 * 1024 * 1024;

const startCappedApi = async () => {
  const stack = await createPrivateStack({ name: 'limits' });
  const apiProcess = await stack.startApi();
  await setResourceLimit(apiProcess.pid, 'data', API_MEMORY_CAP_BYTES);
  return { ...stack, apiProcess };
};

export const test = base.extend({
  stack: defineStackFixture(startCappedApi),
  projectId: async ({ team }, provide) => provide((await createProject(team.admin)).id),
});
