import { NO_BREAK_SPACE } from '../../constants/text';
import { useTranslation } from '../../tools/hooks/useTranslation';

export const useReportTexts = (report) => {
  const { t, formatBytes, formatDateTime } = useTranslation();
  const fileFacts =
    report.state === 'ready'
      ? [t('reports.pageCount', { count: report.pageCount }), formatBytes(report.sizeBytes)]
      : [];
  const authorName = report.authorName ?? t('common.formerMember');

  return {
    contents: [t('common.photoCount', { count: report.captureIds.length }), ...fileFacts].join(
      ' · ',
    ),
    byline: `${formatDateTime(report.createdAt)} · ${authorName.replaceAll(' ', NO_BREAK_SPACE)}`,
  };
};
