import { useServices } from '../../tools/hooks/useRuntime';
import { useAsyncAction } from '../Common/useAsyncAction';

/** Returns a function that opens the phone's share sheet with the text passed to it. */
export const useShareText = () => {
  const { sharing } = useServices();
  return useAsyncAction((text) => sharing.shareText(text)).runAction;
};
