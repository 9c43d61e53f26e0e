import { randomUUID } from 'node:crypto';

import { createCapture } from '../../dev/apiClient/captures';
import { buildUploadOptions } from '../../dev/apiClient/createApiClient';
import { RECORDING } from '../../dev/apiClient/voiceCaptions';
import { createBlankImage, createSampleBomb, createSegmentBomb } from './bombs';

const MEBIBYTE = 1024 * 1024;
const SHAPE = { id: 'a', type: 'freehand', color: '#FF0000', strokeWidth: 1, points: [[0, 0]] };

const createIds = (length) => Array.from({ length }, () => randomUUID());

const buildPost = (path, fields) => ['POST', path, { json: { id: randomUUID(), ...fields } }];

const buildPut = (path, content) => ['PUT', path, buildUploadOptions(content)];

const buildCapturePost = ({ projectId }, fields) =>
  buildPost('/captures', { projectId, takenAt: new Date(), sizeBytes: 1, ...fields });

const buildCapturePut = async ({ account, projectId }, content, kind = 'photo') => {
  const { id } = await createCapture(account, { projectId, kind, sizeBytes: content.length });
  return buildPut(`/captures/${id}/file`, content);
};

/** Each function takes {account, projectId, captureId}, and returns the arguments of sendRequest. */
export const OVERSIZED_REQUESTS = {
  'a JSON body over 1 MiB': () => buildPost('/projects', { name: 'x'.repeat(MEBIBYTE) }),
  'a file body over 32 MiB': (context) => buildCapturePut(context, Buffer.alloc(32 * MEBIBYTE + 1)),
  'a photo over 100 MB': (context) =>
    buildCapturePost(context, { kind: 'photo', sizeBytes: 100_000_001 }),
  'a video over 2 GB': (context) =>
    buildCapturePost(context, { kind: 'video', sizeBytes: 2_000_000_001 }),
  'a video over 5 minutes': (context) =>
    buildCapturePost(context, { kind: 'video', durationS: 310 }),
  'a voice caption over 2 minutes': ({ captureId }) =>
    buildPost('/voice-captions', { captureId, language: 'en', sizeBytes: 1, durationS: 130 }),
  'a caption over 2,000 characters': (context) =>
    buildCapturePost(context, { kind: 'photo', caption: 'x'.repeat(2001) }),
  'a logo over 10 MB': () => buildPut('/team/logo', Buffer.alloc(10_000_001)),
  'a project file over 200 MB': ({ projectId }) =>
    buildPost('/attachments', { projectId, name: 'Plan.pdf', sizeBytes: 200_000_001 }),
  'an annotation of 501 shapes': ({ captureId }) =>
    buildPost(`/captures/${captureId}/annotations`, {
      layer: { version: 1, width: 8, height: 8, shapes: Array(501).fill(SHAPE) },
    }),
  'a checklist of 501 items': ({ projectId }) =>
    buildPost('/checklists', {
      projectId,
      name: 'Roof',
      items: createIds(501).map((id, order) => ({ id, order, title: 'Ridge', type: 'photo' })),
    }),
  'a report of 1,001 captures': ({ projectId }) =>
    buildPost('/reports', { projectId, title: 'Roof', captureIds: createIds(1001) }),
  'a link to 5,001 captures': ({ projectId }) =>
    buildPost('/links', { projectId, captureIds: createIds(5001) }),

  'a PNG of 211 megapixels': async (context) =>
    buildCapturePut(context, await createBlankImage(211).png().toBuffer()),
  'a logo of 100 megapixels': async () =>
    buildPut('/team/logo', await createBlankImage(100).png().toBuffer()),
  'a truncated progressive JPEG of 100 megapixels': async (context) => {
    const jpeg = await createBlankImage(100).jpeg({ progressive: true }).toBuffer();
    return buildCapturePut(context, jpeg.subarray(0, -2));
  },
  'a JPEG of 8 million empty segments': async (context) =>
    buildCapturePut(context, await createSegmentBomb(32_000_000)),
  'a video that declares 40 million samples': (context) =>
    buildCapturePut(context, createSampleBomb(40_000_000), 'video'),
  'a recording that declares 40 million samples': async ({ account, captureId }) => {
    const fields = { id: randomUUID(), captureId, language: 'en', sizeBytes: RECORDING.length };
    await account.api.post('/voice-captions', fields);
    return buildPut(`/voice-captions/${fields.id}/file`, createSampleBomb(40_000_000, RECORDING));
  },
};
