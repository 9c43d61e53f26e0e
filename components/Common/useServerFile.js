import { useEffect, useRef, useState } from 'react';

import { shareServerFile } from '../../tools/actions/shareServerFile';
import { useSession } from '../../tools/hooks/useSession';
import { useAsyncAction } from './useAsyncAction';

/** Runs shareServerFile with `params`. Leaving the screen cancels the download. */
export const useServerFile = (params, { errorArea }) => {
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
        await shareServerFile(session, {
          ...params,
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
