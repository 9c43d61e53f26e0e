import { useEffect, useRef, useState } from 'react';

import { shareJobFile } from '../../tools/actions/shareJobFile';
import { useSession } from '../../tools/hooks/useSession';
import { useAsyncAction } from '../Common/useAsyncAction';

/** Downloads and shares a job's file. Leaving the screen cancels the download. */
export const useJobFile = (file, { errorArea }) => {
  const session = useSession();
  const [receivedBytes, setReceivedBytes] = useState(0);
  const abortControllerRef = useRef(null);

  const cancelDownload = () => abortControllerRef.current?.abort();
  useEffect(() => cancelDownload, []);

  const { runAction, isPending } = useAsyncAction(
    async () => {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      setReceivedBytes(0);
      try {
        await shareJobFile(session, {
          ...file,
          signal,
          onProgress: (count) => setReceivedBytes(count),
        });
      } catch (error) {
        if (!signal.aborted) throw error;
      }
    },
    { errorArea },
  );

  return { shareFile: runAction, cancelDownload, isDownloading: isPending, receivedBytes };
};
