import { getQueueItem } from '../database/uploadQueue';
import { getUploadStatus } from '../domain/uploadStatus';
import { useConnectivity } from './useConnectivity';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useSettings, useUploads } from './useStores';

/**
 * Returns the file that this phone made for a capture, voice caption or annotation, or null. Its
 * `status` is 'uploaded' or a result of getUploadStatus.
 */
export const useLocalUpload = (id) => {
  const { data: upload } = useDatabaseQuery(getQueueItem, { id });
  const { isOnline, connectionType } = useConnectivity();
  const wifiOnly = useSettings((settings) => settings.wifiOnly);
  const isSending = useUploads((state) => id in state.sentBytesById);

  if (upload?.id !== id) return null;
  const status =
    upload.state === 'uploaded'
      ? 'uploaded'
      : getUploadStatus(upload, { isSending, isOnline, connectionType, wifiOnly });
  return { ...upload, status };
};
