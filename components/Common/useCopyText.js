import { useServices } from '../../tools/hooks/useRuntime';
import { useAsyncAction } from './useAsyncAction';
import { useToast } from './useToast';

/** Returns a function that copies `text` and then shows `message` as a toast. */
export const useCopyText = (text, message) => {
  const { clipboard } = useServices();
  const showToast = useToast();

  return useAsyncAction(async () => {
    await clipboard.copyText(text);
    showToast({ tone: 'success', message });
  }).runAction;
};
