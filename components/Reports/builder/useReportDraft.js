import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { requestReport } from '../../../tools/actions/requestFileJobs';
import { listCaptures } from '../../../tools/database/captures';
import { getItemTitles } from '../../../tools/database/checklists';
import { listPendingCaptures } from '../../../tools/database/fileJobInputs';
import { getProjectSubtitle } from '../../../tools/domain/projectDisplay';
import { MAX_REPORT_PHOTO_COUNT, summarizeReportDraft } from '../../../tools/domain/reportDraft';
import { useDatabaseQuery } from '../../../tools/hooks/useDatabaseQuery';
import { useFirstPull } from '../../../tools/hooks/useFirstPull';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import { useJobRequest } from '../../FileJobs/useJobRequest';

const DEFAULT_OPTIONS = {
  summary: '',
  perPage: 2,
  withCaptions: true,
  withLogo: true,
  withSections: true,
  withStamp: false,
  withChecklists: false,
};

export const useReportDraft = ({ project, initialCaptureIds = null }) => {
  const projectId = project.id;
  const { t } = useTranslation();
  const sendRequest = useJobRequest(requestReport);
  const capturesQuery = useDatabaseQuery(listCaptures, { projectId });
  const firstPull = useFirstPull(projectId);
  const { data: pendingCaptures } = useDatabaseQuery(listPendingCaptures, { projectId });
  const { data: itemTitles } = useDatabaseQuery(getItemTitles, { projectId });
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: {
      ...DEFAULT_OPTIONS,
      title: getProjectSubtitle(project) || t('reports.defaultTitle'),
      captureIds: initialCaptureIds,
    },
  });
  const [captureIds, withSections] = useWatch({ control, name: ['captureIds', 'withSections'] });
  const summary = useMemo(
    () => summarizeReportDraft(capturesQuery.data ?? [], { captureIds, withSections }),
    [capturesQuery.data, captureIds, withSections],
  );

  const changeDraft = (changes) =>
    Object.entries(changes).forEach(([name, value]) =>
      setValue(name, value, { shouldDirty: true }),
    );

  // The server leaves the team-only captures out, and counts them for the finished report.
  const createReport = (fields) => {
    const captures = [
      ...summary.photos,
      ...summary.internalCaptures.filter(({ isUnsent }) => !isUnsent),
    ];
    const requestedIds = captures.slice(0, MAX_REPORT_PHOTO_COUNT).map(({ id }) => id);
    return sendRequest({ ...fields, projectId, captureIds: requestedIds });
  };

  return {
    draft: {
      ...summary,
      withSections,
      pendingCaptures: pendingCaptures ?? [],
      itemTitles: itemTitles ?? {},
    },
    // Until the first pull ends, the phone holds only some of the project's photos.
    loadState: {
      isLoading: capturesQuery.isLoading || firstPull.status === 'loading',
      error: capturesQuery.error ?? (firstPull.status === 'failed' ? firstPull.error : null),
      retry: capturesQuery.error ? capturesQuery.retry : firstPull.retry,
    },
    control,
    isDirty: formState.isDirty,
    handleSubmit,
    changeDraft,
    createReport,
  };
};
