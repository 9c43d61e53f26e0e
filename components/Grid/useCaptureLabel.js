import { useTranslation } from '../../tools/hooks/useTranslation';

/** Returns what a screen reader says for a capture's thumbnail. */
export const useCaptureLabel = (capture) => {
  const { t, formatSiteDateTime } = useTranslation();

  return [
    capture.kind === 'video' ? t('grid.video') : t('grid.photo'),
    formatSiteDateTime(capture.takenAt),
    capture.caption,
    capture.isInternal && t('grid.teamOnly'),
    capture.isUnsent && t('grid.unsent'),
  ]
    .filter(Boolean)
    .join(', ');
};
