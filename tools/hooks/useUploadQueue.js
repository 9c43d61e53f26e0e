import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { countUnsentItems, listUnsentUploads } from '../database/uploadQueue';
import { getUploadStatus } from '../domain/uploadStatus';
import { useConnectivity } from './useConnectivity';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useSettings, useUploads } from './useStores';

/** Returns the number of items that the Uploads screen lists, or 0 until it has loaded. */
export const useUnsentCount = () => useDatabaseQuery(countUnsentItems).data ?? 0;

/** Lists the unsent files oldest first, each with its `status`. Progress causes no re-render. */
export const useUploadQueue = () => {
  const { data, ...query } = useDatabaseQuery(listUnsentUploads);
  const { isOnline, connectionType } = useConnectivity();
  const wifiOnly = useSettings((settings) => settings.wifiOnly);
  const sendingIds = useUploads(useShallow((state) => Object.keys(state.sentBytesById)));

  const uploads = useMemo(
    () =>
      (data ?? []).map((upload) => {
        const isSending = sendingIds.includes(upload.id);
        const status = getUploadStatus(upload, { isSending, isOnline, connectionType, wifiOnly });
        return { ...upload, status };
      }),
    [connectionType, data, isOnline, sendingIds, wifiOnly],
  );
  return { ...query, uploads };
};

export const useSentBytes = (upload) =>
  useUploads((state) => state.sentBytesById[upload.id] ?? upload.receivedBytes);
