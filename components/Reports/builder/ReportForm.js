import { useNavigation } from '@react-navigation/native';

import maxLengths from '../../../constants/maxLengths.json';
import { getProjectTitle } from '../../../tools/domain/projectDisplay';
import { MAX_REPORT_PHOTO_COUNT } from '../../../tools/domain/reportDraft';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import ErrorBanner from '../../Common/ErrorBanner';
import FormField from '../../Common/FormField';
import OnlineButton from '../../Common/OnlineButton';
import Screen from '../../Common/Screen';
import { useAsyncAction } from '../../Common/useAsyncAction';
import { useDiscardGuard } from '../../Common/useDiscardGuard';
import DraftNotices from './DraftNotices';
import LayoutPicker from './LayoutPicker';
import PhotoSelection from './PhotoSelection';
import ReportOptions from './ReportOptions';
import { useReportDraft } from './useReportDraft';

const ReportForm = ({ project, initialCaptureIds }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, loadState, control, isDirty, handleSubmit, changeDraft, createReport } =
    useReportDraft({ project, initialCaptureIds });
  const { allowLeaving, discardSheet } = useDiscardGuard(isDirty);
  const { runAction, isPending, error } = useAsyncAction(
    async (fields) => {
      const report = await createReport(fields);
      allowLeaving();
      navigation.replace('Report', { reportId: report.id });
    },
    { hasErrorToast: false },
  );
  const photoCount = draft.photos.length;

  const footer = (
    <>
      <ErrorBanner error={error?.fields?.captureIds ? 'photos_changed' : error} area="reports" />
      <OnlineButton
        label={t('reports.create')}
        isLoading={isPending}
        isDisabled={loadState.isLoading || photoCount === 0 || photoCount > MAX_REPORT_PHOTO_COUNT}
        onPress={handleSubmit(runAction)}
      />
    </>
  );

  return (
    <Screen
      title={t('reports.newReport')}
      subtitle={getProjectTitle(project)}
      footer={footer}
      isScrollable
    >
      <FormField
        control={control}
        name="title"
        label={t('reports.fields.title')}
        isRequired
        maxLength={maxLengths.ReportCreateRequest.title}
        enterKeyHint="done"
        selectTextOnFocus
      />
      <PhotoSelection draft={draft} loadState={loadState} onChange={changeDraft} />
      <ErrorBanner error={loadState.error} onRetry={loadState.retry} />
      <DraftNotices draft={draft} projectId={project.id} />
      <LayoutPicker control={control} />
      <ReportOptions control={control} projectId={project.id} photos={draft.photos} />
      <FormField
        control={control}
        name="summary"
        label={t('reports.fields.summary')}
        placeholder={t('reports.fields.summaryPlaceholder')}
        hint={t('reports.fields.summaryHint')}
        maxLength={maxLengths.ReportCreateRequest.summary}
        multiline
      />
      {discardSheet}
    </Screen>
  );
};

export default ReportForm;
