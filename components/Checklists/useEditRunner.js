import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { useToast } from '../Common/useToast';

/**
 * Returns runEdit(action, params), which resolves to whether action(session, params) succeeded and
 * shows a failure as a toast. Unlike useAsyncAction, it drops no call while another is pending.
 */
export const useEditRunner = () => {
  const session = useSession();
  const showToast = useToast();
  const { getErrorMessage } = useTranslation();

  return async (action, params) => {
    try {
      await action(session, params);
      return true;
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
      return false;
    }
  };
};
