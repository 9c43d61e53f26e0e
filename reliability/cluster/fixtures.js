import { checkPortsAreFree } from '../../dev/stack/processes';
import { createPrivateStack } from '../support/createPrivateStack';
import { defineStackFixture, test as base } from '../support/fixtures';
import { startRoundRobinProxy } from './startRoundRobinProxy';

export { expect } from '../support/fixtures';

// Offsets from the proxy's port.
const API_PORT_OFFSETS = [3, 4];

/** Starts two API processes, two workers and beat, on SeaweedFS and behind one proxy. */
const startCluster = async () => {
  const stack = await createPrivateStack({ name: 'cluster', usesS3: true });
  const { ports } = stack.settings;
  const targetPorts = API_PORT_OFFSETS.map((offset) => ports.api + offset);
  await checkPortsAreFree([ports.preview, ...targetPorts]);

  const createDisk = (nodeName) => ({
    TMPDIR: stack.createDirectory(`${nodeName}/tmp`),
    MEDIA_ROOT: stack.createDirectory(`${nodeName}/media`),
  });
  for (const nodeName of ['worker1', 'worker2']) {
    stack.startWorker({ queues: 'default,slow', nodeName, overrides: createDisk(nodeName) });
  }
  stack.startBeat();
  const apiProcesses = await Promise.all(
    targetPorts.map((port) => stack.startApi({ port, overrides: createDisk(`api${port}`) })),
  );
  const { serverErrors } = await startRoundRobinProxy({ port: ports.api, targetPorts });
  return { ...stack, apiProcesses, serverErrors };
};

export const test = base.extend({ stack: defineStackFixture(startCluster) });
