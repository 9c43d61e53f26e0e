import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { importMedia } from '../../tools/actions/importMedia';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useToast } from '../Common/useToast';

/** Returns startImport and the props of ImportSheet. Closing the sheet does not stop the import. */
export const useImport = (projectId) => {
  const navigation = useNavigation();
  const session = useSession();
  const showToast = useToast();
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const [progress, setProgress] = useState(null);
  const [summary, setSummary] = useState(null);

  const showSummary = (newSummary) => {
    if (navigation.isFocused()) {
      setSummary(newSummary);
      setIsVisible(true);
      return;
    }
    const { captureIds, skippedCount } = newSummary;
    const totals = [t('importing.added', { count: captureIds.length })];
    if (skippedCount > 0) totals.push(t('importing.skipped', { count: skippedCount }));
    showToast({ message: totals.join(' · ') });
  };

  const { runAction, error } = useAsyncAction(
    async () => {
      setProgress(null);
      setSummary(null);
      const pickedFiles = await session.services.pickers.pickMedia();
      if (pickedFiles.length === 0) {
        setIsVisible(false);
        return;
      }
      showSummary(await importMedia(session, { projectId, pickedFiles, onProgress: setProgress }));
    },
    { hasErrorToast: false },
  );

  // The sheet opens first, because the picker goes on copying files after it has closed.
  const startImport = () => {
    setIsVisible(true);
    runAction();
  };

  const onClose = () => setIsVisible(false);
  return {
    startImport,
    sheetProps: { isVisible, progress, summary, error, onRetry: startImport, onClose },
  };
};
