import { useEffect, useState } from 'react';

import { flattenAnnotation } from '../../tools/actions/flattenAnnotation';
import { findRunnableFlattenJob, hasFlattenJobs } from '../../tools/database/flattenJobs';
import { isMediaConnection } from '../../tools/domain/uploadStatus';
import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useIsForeground } from '../../tools/hooks/useIsForeground';
import { useNowMs } from '../../tools/hooks/useNowMs';
import { useSession } from '../../tools/hooks/useSession';
import { useSettings } from '../../tools/hooks/useStores';
import FlattenView from './FlattenView';

const BACK_OFF_CHECK_INTERVAL_MS = 5_000;

/** Runs one attempt at a job while it is mounted. */
const FlattenAttempt = ({ initialJob }) => {
  const session = useSession();
  // Each run of the query returns a new object, which must not restart the attempt.
  const [job] = useState(initialJob);
  const [viewProps, setViewProps] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const renderLayer = (request) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', reject);
        setViewProps({ ...request, onCaptured: resolve, onError: reject });
      });
    flattenAnnotation(session, job, { renderLayer, signal }).catch((error) =>
      session.services.crashReporter.recordError(error),
    );
    return () => controller.abort();
  }, [job, session]);

  return viewProps && <FlattenView {...viewProps} />;
};

const NextFlattenJob = ({ nowMs }) => {
  const { isOnline, connectionType } = useConnectivity();
  const wifiOnly = useSettings((settings) => settings.wifiOnly);
  const { data: job } = useDatabaseQuery(findRunnableFlattenJob, {
    nowMs,
    canDownload: isOnline && isMediaConnection({ connectionType, wifiOnly }),
  });

  return job && <FlattenAttempt key={`${job.annotationId}:${job.failureCount}`} initialJob={job} />;
};

// useNowMs changes on every render, so it stays out of the component that the query re-renders.
const FlattenQueue = () => {
  const nowMs = useNowMs(BACK_OFF_CHECK_INTERVAL_MS);
  return <NextFlattenJob nowMs={nowMs} />;
};

/**
 * Makes the flattened copy of each saved annotation, one at a time, whichever screen is open. The
 * system draws no views in the background, so the work pauses there.
 */
const AnnotationFlattener = () => {
  const isForeground = useIsForeground();
  const { data: hasJobs } = useDatabaseQuery(hasFlattenJobs);

  return isForeground && hasJobs ? <FlattenQueue /> : null;
};

export default AnnotationFlattener;
