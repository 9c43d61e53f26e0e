import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import DiscardChangesSheet from './DiscardChangesSheet';

/**
 * Asks before a screen with unsaved changes is removed. Render `discardSheet`, and call
 * `allowLeaving` before navigating away after a save.
 */
export const useDiscardGuard = (hasUnsavedChanges) => {
  const navigation = useNavigation();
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
    <DiscardChangesSheet
      isVisible={blockedAction !== null}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );

  return { allowLeaving, discardSheet };
};
