import { randomUUID } from 'node:crypto';

import { readScene } from '../scenes/sceneFiles';
import { waitUntil } from '../stack/waitUntil';

/** Creates the record of a capture whose file has not been sent. */
export const createCapture = (account, fields) =>
  account.api.post('/captures', {
    id: randomUUID(),
    kind: 'photo',
    takenAt: new Date().toISOString(),
    sizeBytes: 1024,
    ...fields,
  });

/** Uploads `content`, or the scene named `scene`, and resolves once its thumbnail exists. */
export const uploadCapture = async (
  account,
  { scene = 'house-front', content = readScene(scene), ...fields },
) => {
  const { id } = await createCapture(account, { sizeBytes: content.length, ...fields });
  await account.api.uploadFile(`/captures/${id}/file`, content);
  return waitUntil(`capture ${id} has renditions`, async () => {
    const capture = await account.api.get(`/captures/${id}`);
    return capture.renditionKey && capture;
  });
};
