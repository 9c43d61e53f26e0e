import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE_MS } from '../../constants/durations';
import { uploadCapture } from '../../dev/apiClient/captures';
import { createProject } from '../../dev/apiClient/projects';
import { uploadVoiceCaption } from '../../dev/apiClient/voiceCaptions';
import { createPhone } from '../../__tests__/support/createPhone';
import { countUnsentItems } from '../../tools/database/uploadQueue';
import { computeSha256, createJpeg } from '../support/media';

const PHONE_COUNT = 4;
const MAX_DURATION_MS = 30 * MINUTE_MS;
const SHOT_INTERVAL_MS = 1_500;
const JOB_INTERVAL_MS = 4_000;
// The phones' manual clocks run fast, so that their back-offs end within the run.
const CLOCK_STEP_MS = 60_000;
// The last size is sent in two chunks.
const PHOTO_SIZES_BYTES = [300_000, 600_000, 1_000_000, 2_000_000, 9_000_000];
const SOURCE_PHOTO_COUNT = 30;
const SOURCE_PHOTO_SIZE_BYTES = 1_000_000;

const createSourceProject = async (account) => {
  const { id: projectId } = await createProject(account);
  const uploadPhoto = async () =>
    uploadCapture(account, { projectId, content: await createJpeg(SOURCE_PHOTO_SIZE_BYTES) });
  const captures = await Promise.all(Array.from({ length: SOURCE_PHOTO_COUNT }, uploadPhoto));
  return { projectId, captures };
};

/**
 * Runs four phones with the app's real queue, and an office that requests reports, exports and
 * transcriptions, until `stop`. The result lists all that the server accepted.
 */
export const startLoad = async (team) => {
  const { admin, member } = team;
  const source = await createSourceProject(admin);
  const { id: projectId } = await createProject(admin);
  const load = {
    sourceCaptures: source.captures,
    sha256sByCaptureId: new Map(),
    acknowledgedIds: new Set(),
    statusCounts: {},
    jobPaths: [],
  };
  let endMs = Date.now() + MAX_DURATION_MS;

  const recordResponse = async (request, forwardRequest) => {
    const response = await forwardRequest();
    load.statusCounts[response.status] = (load.statusCounts[response.status] ?? 0) + 1;
    if (response.ok && request.method === 'PUT' && request.path.endsWith('/file')) {
      const { id, uploadState } = await response.clone().json();
      if (uploadState === 'uploaded') load.acknowledgedIds.add(id);
    }
    return response;
  };

  const takePhoto = async (phone) => {
    const sizeIndex = load.sha256sByCaptureId.size % PHOTO_SIZES_BYTES.length;
    const content = await createJpeg(PHOTO_SIZES_BYTES[sizeIndex]);
    const captureId = await phone.takePhoto({ projectId, content });
    load.sha256sByCaptureId.set(captureId, computeSha256(content));
  };

  const runPhone = async () => {
    const phone = await createPhone({ account: member });
    phone.interceptRequests(recordResponse);
    const isBusy = async () =>
      Date.now() < endMs || (await countUnsentItems(phone.session.database)) > 0;
    while (Date.now() < endMs + MAX_DURATION_MS && (await isBusy())) {
      if (Date.now() < endMs) await takePhoto(phone);
      await phone.session.sync.flushQueues();
      await sleep(SHOT_INTERVAL_MS);
      phone.controls.advanceClock(CLOCK_STEP_MS);
    }
    await phone.dispose();
  };

  const createJob = async (route, fields) => {
    const id = randomUUID();
    await admin.api.post(route, { id, projectId: source.projectId, ...fields });
    return `${route}/${id}`;
  };

  const runOffice = async () => {
    const captureIds = source.captures.map(({ id }) => id);
    for (let index = 0; Date.now() < endMs; index += 1) {
      const captureId = captureIds[index % captureIds.length];
      // A request that a fault interrupts was promised nothing.
      const results = await Promise.allSettled([
        createJob('/reports', { title: 'Roof', captureIds }),
        createJob('/exports', { scope: 'project' }),
        uploadVoiceCaption(admin, { captureId }).then((id) => `/voice-captions/${id}`),
      ]);
      load.jobPaths.push(...results.flatMap(({ value }) => value ?? []));
      await sleep(JOB_INTERVAL_MS);
    }
  };

  const completion = Promise.all([runOffice(), ...Array.from({ length: PHONE_COUNT }, runPhone)]);
  /** Resolves once every phone's queue is empty. */
  load.stop = () => {
    endMs = Math.min(endMs, Date.now());
    return completion;
  };
  return load;
};
