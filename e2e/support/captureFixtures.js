import { uploadCapture } from '../../dev/apiClient/captures';
import { test as teamTest } from './fixtures';

export { expect } from './fixtures';

export const test = teamTest.extend({
  /** Uploads a capture to `project` as the member. */
  addCapture: ({ team, project }, provide) =>
    provide((fields) => uploadCapture(team.member, { projectId: project.id, ...fields })),
});
