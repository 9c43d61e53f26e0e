import { useTranslation } from '../../tools/hooks/useTranslation';
import Banner from '../Common/Banner';
import OnlineButton from '../Common/OnlineButton';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useRefreshJobs } from './useJobQuery';

/** The cause of a failed job, with a retry button unless canRetry is false. */
const JobFailure = ({ job, area, canRetry = true, isMainAction = false, onRetry }) => {
  const { t, getErrorMessage } = useTranslation();
  const refreshJobs = useRefreshJobs();
  const { runAction: retryJob, isPending } = useAsyncAction(
    async () => {
      await onRetry();
      await refreshJobs();
    },
    { errorArea: area },
  );

  return (
    <>
      <Banner tone="danger" message={getErrorMessage(job.failureReason, area)} />
      {canRetry && (
        <OnlineButton
          variant={isMainAction ? 'filled' : 'outline'}
          icon="refresh"
          label={t('common.retry')}
          isLoading={isPending}
          onPress={retryJob}
        />
      )}
    </>
  );
};

export default JobFailure;
