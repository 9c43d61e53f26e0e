import { setProjectKeptOffline } from '../../tools/actions/manageStorage';
import { isProjectKeptOffline } from '../../tools/database/projectPreferences';
import { isMediaConnection } from '../../tools/domain/uploadStatus';
import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useSession } from '../../tools/hooks/useSession';
import { useSettings } from '../../tools/hooks/useStores';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useToast } from '../Common/useToast';

/** @returns {'downloading'|'waitingForWifi'|'offline'} */
export const useDownloadStatus = () => {
  const { isOnline, connectionType } = useConnectivity();
  const wifiOnly = useSettings((settings) => settings.wifiOnly);
  if (isOnline && isMediaConnection({ connectionType, wifiOnly })) return 'downloading';
  return wifiOnly ? 'waitingForWifi' : 'offline';
};

export const useKeepOffline = (projectId) => {
  const session = useSession();
  const showToast = useToast();
  const { t } = useTranslation();
  const downloadStatus = useDownloadStatus();
  const { data: isKeptOffline } = useDatabaseQuery(isProjectKeptOffline, { projectId });
  const { runAction: saveChoice } = useAsyncAction((choice) =>
    setProjectKeptOffline(session, { projectId, isKeptOffline: choice }),
  );

  const keepOffline = async () => {
    if (await saveChoice(true)) showToast({ message: t(`storage.kept.toasts.${downloadStatus}`) });
  };
  const stopKeepingOffline = async () => {
    if (await saveChoice(false))
      showToast({ message: t('storage.kept.toasts.stopped'), onUndo: keepOffline });
  };

  return { isKeptOffline, keepOffline, stopKeepingOffline };
};
