import { MAX_ATTEMPT_COUNT } from './retryPolicy';

/** The Wi-Fi rule: whether media may use the current connection without the user's override. */
export const isMediaConnection = ({ connectionType, wifiOnly }) =>
  connectionType === 'wifi' || (connectionType === 'cellular' && !wifiOnly);

/**
 * Names why an unsent upload has not been acknowledged yet.
 *
 * @returns {'sending'|'refused'|'failed'|'offline'|'waitingForWifi'|'retrying'|'queued'}
 */
export const getUploadStatus = (upload, { isSending, isOnline, connectionType, wifiOnly }) => {
  if (isSending) return 'sending';
  if (upload.refusalCode) return 'refused';
  if (upload.failureCount >= MAX_ATTEMPT_COUNT) return 'failed';
  if (!isOnline) return 'offline';
  if (!upload.isCellularAllowed && !isMediaConnection({ connectionType, wifiOnly })) {
    return 'waitingForWifi';
  }
  return upload.failureCount > 0 ? 'retrying' : 'queued';
};
