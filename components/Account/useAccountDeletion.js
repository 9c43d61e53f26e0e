import { useState } from 'react';

import { deleteAccount } from '../../tools/actions/deleteAccount';
import { useRuntime } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { useUnsentCount } from '../../tools/hooks/useUploadQueue';
import { useToast } from '../Common/useToast';

const STEPS_BY_ERROR_CODE = { last_admin: 'chooseAdmin', confirmation_required: 'confirmTeams' };

/**
 * `step` names the sheet to show. It starts as 'confirmAccount'; a refusal that the user can
 * resolve selects the next one, and `teams` lists the teams that the refusal is about.
 */
export const useAccountDeletion = () => {
  const runtime = useRuntime();
  const showToast = useToast();
  const { t } = useTranslation();
  const unsentCount = useUnsentCount();
  const [discardCount, setDiscardCount] = useState(0);
  const [progress, setProgress] = useState({});

  const requestDeletion = async ({ deleteTeams } = {}) => {
    try {
      await deleteAccount(runtime, { discardCount, deleteTeams });
      showToast({ tone: 'success', message: t('account.deletion.done') });
    } catch (error) {
      const step = STEPS_BY_ERROR_CODE[error.code];
      if (!step) throw error;
      setProgress({ step, teams: error.details.teams });
    }
  };

  return {
    ...progress,
    unsentCount,
    isDiscardAccepted: discardCount >= unsentCount,
    setDiscardAccepted: (isAccepted) => setDiscardCount(isAccepted ? unsentCount : 0),
    startDeletion: () => setProgress({ step: 'confirmAccount' }),
    requestDeletion,
    // A sheet closes after its action, which may already have selected the next step.
    closeStep: () => setProgress((current) => (current === progress ? {} : current)),
  };
};
