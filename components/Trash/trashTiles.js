import { TRASH_RETENTION_DAYS } from '../../constants/trash';
import { useTranslation } from '../../tools/hooks/useTranslation';

const useTrashSubtitle = () =>
  useTranslation().t('trash.tileHint', { count: TRASH_RETENTION_DAYS });

export const trashTiles = [
  {
    route: 'Trash',
    icon: 'trash-outline',
    titleKey: 'trash.title',
    useSubtitle: useTrashSubtitle,
    permission: 'edit',
  },
];
