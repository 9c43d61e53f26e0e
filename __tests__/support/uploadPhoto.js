import { uploadCapture } from '../../dev/apiClient/captures';

export const PHOTO_SIZE_BYTES = 100;

/** Uploads a placeholder photo through the API, as a teammate would. */
export const uploadPhoto = (account, fields) =>
  uploadCapture(account, { content: Buffer.alloc(PHOTO_SIZE_BYTES), ...fields });
