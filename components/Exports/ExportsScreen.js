import { useState } from 'react';

import { requestExport } from '../../tools/actions/requestFileJobs';
import { fetchExports } from '../../tools/api/exports';
import { isJobRunning } from '../../tools/domain/fileJobs';
import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ErrorBanner from '../Common/ErrorBanner';
import OnlineButton from '../Common/OnlineButton';
import Screen from '../Common/Screen';
import SectionLabel from '../Common/SectionLabel';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useJobQuery } from '../FileJobs/useJobQuery';
import { useJobRequest } from '../FileJobs/useJobRequest';
import ExportCard from './ExportCard';
import ExportListFallback from './ExportListFallback';
import ExportOptions from './ExportOptions';

const ExportsScreen = ({ route }) => {
  const projectId = route.params?.projectId;
  const { t } = useTranslation();
  const { isOnline } = useConnectivity();
  const sendRequest = useJobRequest(requestExport);
  const [withInternal, setWithInternal] = useState(false);
  const { data: exportJobs, error, refetch } = useJobQuery('exports', fetchExports, { projectId });
  const creation = useAsyncAction(
    async () => {
      await sendRequest({ projectId, withInternal });
      await refetch();
    },
    { hasErrorToast: false },
  );
  const [latestExport, ...earlierExports] = exportJobs ?? [];
  const isDownloadNext = latestExport?.state === 'ready' && !latestExport.hasWithdrawnContent;
  const createKey = latestExport ? 'exports.createAnother' : 'exports.create';
  const isExporting = exportJobs?.some(
    (exportJob) => isJobRunning(exportJob) && exportJob.projectId === (projectId ?? null),
  );

  const footer = (
    <>
      <ErrorBanner error={creation.error} area="exports" />
      <OnlineButton
        variant={isDownloadNext ? 'outline' : 'filled'}
        label={t(isExporting ? 'exports.creating' : createKey)}
        icon="archive-outline"
        isLoading={isOnline && (creation.isPending || isExporting)}
        onPress={creation.runAction}
      />
    </>
  );

  return (
    <Screen title={t('exports.title')} footer={footer} isScrollable>
      {latestExport && (
        <>
          <ExportCard
            key={latestExport.id}
            exportJob={latestExport}
            hasMainAction={isDownloadNext}
          />
          <SectionLabel label={t('exports.next')} />
        </>
      )}
      <ExportOptions
        projectId={projectId}
        withInternal={withInternal}
        onChangeWithInternal={setWithInternal}
      />
      {exportJobs && isOnline && <ErrorBanner error={error} onRetry={refetch} />}
      {!latestExport && (
        <ExportListFallback isEmpty={Boolean(exportJobs)} error={error} onRetry={refetch} />
      )}
      {earlierExports.length > 0 && <SectionLabel label={t('exports.earlier')} />}
      {earlierExports.map((exportJob) => (
        <ExportCard key={exportJob.id} exportJob={exportJob} />
      ))}
    </Screen>
  );
};

export default ExportsScreen;
