import { useRef, useState } from 'react';

import { useTranslation } from '../../tools/hooks/useTranslation';
import { useToast } from './useToast';

/**
 * `runAction` passes its arguments to `action` and resolves to whether it succeeded. A call made
 * while another is pending is ignored.
 */
export const useAsyncAction = (action, { errorArea, hasErrorToast = true } = {}) => {
  const showToast = useToast();
  const { getErrorMessage } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);
  // State would be stale for a second tap that lands before the next render.
  const isRunningRef = useRef(false);

  const runAction = async (...actionArguments) => {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...actionArguments);
      return true;
    } catch (actionError) {
      setError(actionError);
      if (hasErrorToast) {
        showToast({ tone: 'danger', message: getErrorMessage(actionError, errorArea) });
      }
      return false;
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  };

  return { runAction, isPending, error, clearError: () => setError(null) };
};
