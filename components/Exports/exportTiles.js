import { fetchExports } from '../../tools/api/exports';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { useJobQuery } from '../FileJobs/useJobQuery';

const useExportsSubtitle = () => {
  const { t } = useTranslation();
  const { data: exportJobs = [] } = useJobQuery('exports', fetchExports, {});
  const count = exportJobs.filter(({ state }) => state === 'ready').length;
  return count > 0 ? t('exports.readyCount', { count }) : t('exports.tileHint');
};

export const exportTiles = [
  {
    route: 'Exports',
    icon: 'download-outline',
    titleKey: 'exports.title',
    useSubtitle: useExportsSubtitle,
    permission: 'export',
  },
];
