import { getProjectTitle } from '../../tools/domain/projectDisplay';
import { useTranslation } from '../../tools/hooks/useTranslation';
import TitlePill from './TitlePill';

const REASON_ICONS = {
  chosen: 'checkmark-circle',
  nearest: 'location',
  last: 'time',
  recent: 'time',
};

const ProjectChip = ({ suggestion, ...pillProps }) => {
  const { t, formatDistance } = useTranslation();
  const { project, reason, nearbyCount, isLoading } = suggestion;

  if (isLoading) return <TitlePill icon="location-outline" title={t('common.loading')} />;
  if (!project) {
    return (
      <TitlePill
        icon="add-circle"
        title={t('camera.chip.none')}
        subtitle={t('camera.chip.noneHint')}
        {...pillProps}
      />
    );
  }

  const isAmbiguous = nearbyCount > 1 && reason !== 'chosen';
  const reasonText = isAmbiguous
    ? t('camera.chip.severalNearby', { count: nearbyCount })
    : t(`camera.chip.${reason}`);
  const subtitle =
    reason === 'nearest' ? `${reasonText} · ${formatDistance(project.distanceM)}` : reasonText;

  return (
    <TitlePill
      aria-label={t('camera.chip.label', { name: getProjectTitle(project), reason: subtitle })}
      icon={REASON_ICONS[reason]}
      title={getProjectTitle(project)}
      subtitle={subtitle}
      {...pillProps}
    />
  );
};

export default ProjectChip;
