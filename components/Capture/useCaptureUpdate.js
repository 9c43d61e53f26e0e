import { updateCapture } from '../../tools/actions/editCaptures';
import { useSession } from '../../tools/hooks/useSession';
import { useAsyncAction } from '../Common/useAsyncAction';

/** Returns a function that saves fields of a capture and shows a toast if that fails. */
export const useCaptureUpdate = (captureId) => {
  const session = useSession();
  return useAsyncAction((fields) => updateCapture(session, { captureId, fields })).runAction;
};
