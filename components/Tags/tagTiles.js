import { listTags } from '../../tools/database/tags';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../tools/hooks/useTranslation';

const useTagsSubtitle = () => {
  const { t } = useTranslation();
  const { data: tags } = useDatabaseQuery(listTags);
  return tags ? t('tags.count', { count: tags.length }) : '';
};

export const tagTiles = [
  {
    route: 'Tags',
    icon: 'pricetags-outline',
    titleKey: 'tags.title',
    useSubtitle: useTagsSubtitle,
    permission: 'edit',
  },
];
