import { useTranslation } from '../../tools/hooks/useTranslation';
import Banner from '../Common/Banner';

const ExcludedCapturesBanner = ({ link }) => {
  const { t } = useTranslation();
  const lines = Object.entries(link.excludedCounts)
    .filter(([, count]) => count > 0)
    .map(([reason, count]) => {
      const isTemporary = reason === 'pending' && link.all;
      return t(`sharing.excluded.${isTemporary ? 'untilUploaded' : reason}`, { count });
    });

  return lines.length > 0 ? <Banner icon="eye-off-outline" message={lines.join('\n')} /> : null;
};

export default ExcludedCapturesBanner;
