import { ITEM_TYPES } from '../../../constants/checklists';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import ListRow from '../../Common/ListRow';

const TemplateRow = ({ template: { name, items }, ...rowProps }) => {
  const { t } = useTranslation();
  const typeCounts = ITEM_TYPES.flatMap((type) => {
    const count = items.filter((item) => item.type === type).length;
    return count > 0 ? [t(`checklists.typeCounts.${type}`, { count })] : [];
  });

  return (
    <ListRow
      title={name}
      subtitle={typeCounts.join(' · ') || t('checklists.noItems.title')}
      isStrong
      {...rowProps}
    />
  );
};

export default TemplateRow;
