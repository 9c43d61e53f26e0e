import { getCurrentTime } from '../domain/captureTime';
import { createLocalThumbnail } from './createLocalThumbnail';
import { saveFile } from './saveFile';

const CAMERA_EXTENSIONS = { photo: 'jpg', video: 'mp4' };

/**
 * Saves a photo or video with no network, and returns its id. `fields` holds projectId and any
 * other capture fields; takenAt defaults to the time of this call. createFile takes the shot and
 * resolves to {uri, width?, height?, durationS?}. onSaved is called once the capture is safe on the
 * phone, before its thumbnail is made.
 */
export const saveCapture = async (
  session,
  { kind = 'photo', extension = CAMERA_EXTENSIONS[kind], createFile, onSaved, ...fields },
) => {
  const { services, stores, userId } = session;
  const id = services.createId();
  const payload = {
    id,
    kind,
    takenAt: getCurrentTime(services.clock),
    authorId: userId,
    authorName: stores.account.getState().user.displayName,
    ...fields,
  };
  const edit = { operation: 'createCapture', entityId: id, payload };
  const upload = await saveFile(session, { kind, extension, edit, createFile });
  stores.settings.setState({ lastProjectId: fields.projectId });
  onSaved?.(id);
  // The capture is saved whether or not this succeeds, and start-up retries a missing thumbnail.
  await Promise.allSettled([createLocalThumbnail(session, upload)]);
  return id;
};
