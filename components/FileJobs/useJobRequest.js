import { useRef } from 'react';

import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';

/**
 * Binds requestJob to the session and the app's language. Repeating a failed request reuses its
 * id, so that a lost reply makes no second job.
 */
export const useJobRequest = (requestJob) => {
  const session = useSession();
  const { language } = useTranslation();
  const unansweredRequestRef = useRef(null);

  return async (fields) => {
    const fieldsJson = JSON.stringify(fields);
    if (unansweredRequestRef.current?.fieldsJson !== fieldsJson) {
      unansweredRequestRef.current = { fieldsJson, id: session.services.createId() };
    }
    const { id } = unansweredRequestRef.current;
    const job = await requestJob(session, { ...fields, id, language });
    unansweredRequestRef.current = null;
    return job;
  };
};
