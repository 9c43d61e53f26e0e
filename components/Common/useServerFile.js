import { useNavigation } from '@react-navigation/native';
import { createStore, useStore } from 'zustand';

import { downloadServerFile } from '../../tools/actions/downloadServerFile';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { useAsyncAction } from './useAsyncAction';
import { useToast } from './useToast';

// {controller, receivedBytes} by file id. It is outside React, so a download outlives its screen.
const downloadStore = createStore(() => ({}));

/** Resolves with the file's URI, or with null if the user cancels or the session ends. */
const runDownload = async (session, { file, route }) => {
  const controller = new AbortController();
  const { signal } = controller;
  const abortDownload = () => controller.abort();
  const onProgress = (receivedBytes) => {
    if (!signal.aborted) downloadStore.setState({ [file.id]: { controller, receivedBytes } });
  };

  session.signal.addEventListener('abort', abortDownload);
  onProgress(0);
  try {
    return await downloadServerFile(session, { file, route, signal, onProgress });
  } catch (error) {
    if (signal.aborted) return null;
    throw error;
  } finally {
    session.signal.removeEventListener('abort', abortDownload);
    // A late progress event would otherwise put the finished download back in the store.
    abortDownload();
    downloadStore.setState({ [file.id]: undefined });
  }
};

/**
 * `shareFile` downloads `route` as `file` and opens the share sheet. If the user has left the screen
 * by then, a toast offers the file instead.
 */
export const useServerFile = ({ file, route, mimeType }, { errorArea }) => {
  const navigation = useNavigation();
  const session = useSession();
  const showToast = useToast();
  const { t } = useTranslation();
  const download = useStore(downloadStore, (downloads) => downloads[file.id]);

  const { runAction: openShareSheet } = useAsyncAction((uri) =>
    session.services.sharing.shareFile(uri, { mimeType }),
  );

  const offerFile = (uri) =>
    showToast({
      tone: 'success',
      message: t('exports.downloaded', { name: file.fileName }),
      actionLabel: t('common.share'),
      onAction: () => openShareSheet(uri),
    });

  const { runAction: shareFile } = useAsyncAction(
    async () => {
      const uri = await runDownload(session, { file, route });
      if (!uri) return;
      if (navigation.isFocused()) await openShareSheet(uri);
      else offerFile(uri);
    },
    { errorArea },
  );

  return {
    shareFile,
    cancelDownload: () => download?.controller.abort(),
    isDownloading: download !== undefined,
    receivedBytes: download?.receivedBytes ?? 0,
  };
};
