import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useTranslation } from '../../tools/hooks/useTranslation';
import ConfirmSheet from './ConfirmSheet';

/**
 * Asks before a screen with unsaved changes is removed. Render `discardSheet`, and call
 * `allowLeaving` before navigating away after a save.
 */
export const useDiscardGuard = (hasUnsavedChanges) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  const allowLeaving = () => {
    isLeavingAllowedRef.current = true;
  };

  const discardSheet = (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );

  return { allowLeaving, discardSheet };
};
