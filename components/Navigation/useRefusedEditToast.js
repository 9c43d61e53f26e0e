import { useEffect } from 'react';

import { useRuntime } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { useToast } from '../Common/useToast';

/** Tells the user when the server refused an edit and the phone undid it. */
export const useRefusedEditToast = () => {
  const { stores } = useRuntime();
  const { t, getErrorMessage } = useTranslation();
  const showToast = useToast();

  useEffect(
    () =>
      stores.sync.subscribe(({ refusedEditError }, previousState) => {
        if (!refusedEditError || refusedEditError === previousState.refusedEditError) return;
        const reason = getErrorMessage(refusedEditError);
        showToast({ tone: 'warning', message: t('navigation.editUndone', { reason }) });
      }),
    [getErrorMessage, showToast, stores, t],
  );
};
