import { listTemplates } from '../../tools/database/checklists';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../tools/hooks/useTranslation';

const useTemplatesSubtitle = () => {
  const { t } = useTranslation();
  const { data: templates } = useDatabaseQuery(listTemplates);
  return templates ? t('checklists.templates.count', { count: templates.length }) : '';
};

export const checklistTiles = [
  {
    route: 'Templates',
    icon: 'checkbox-outline',
    titleKey: 'checklists.templates.title',
    useSubtitle: useTemplatesSubtitle,
    permission: 'edit',
  },
];
