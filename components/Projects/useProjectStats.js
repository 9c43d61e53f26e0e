import { useTranslation } from '../../tools/hooks/useTranslation';

/** Returns a line such as "48 photos · 5 min ago". */
export const useProjectStats = ({ captureCount, lastCaptureAt }) => {
  const { t, formatRelativeTime } = useTranslation();

  if (captureCount === 0) return t('projects.noPhotos');
  return [
    t('common.photoCount', { count: captureCount }),
    lastCaptureAt && formatRelativeTime(lastCaptureAt),
  ]
    .filter(Boolean)
    .join(' · ');
};
