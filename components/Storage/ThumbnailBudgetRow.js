import { useState } from 'react';

import { THUMBNAIL_BUDGETS_BYTES } from '../../constants/storage';
import { useRuntime } from '../../tools/hooks/useRuntime';
import { useSettings } from '../../tools/hooks/useStores';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ListRow from '../Common/ListRow';
import OptionSheet from '../Common/OptionSheet';

const ThumbnailBudgetRow = () => {
  const { t, formatBytes } = useTranslation();
  const { stores } = useRuntime();
  const budgetBytes = useSettings((settings) => settings.thumbnailBudgetBytes);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const formatBudget = (sizeBytes) => t('storage.budget.upTo', { size: formatBytes(sizeBytes) });

  return (
    <>
      <ListRow
        icon="grid-outline"
        title={t('storage.budget.title')}
        subtitle={formatBudget(budgetBytes)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('storage.budget.title')}
        subtitle={t('storage.budget.hint')}
        options={THUMBNAIL_BUDGETS_BYTES.map((value) => ({ value, label: formatBudget(value) }))}
        value={budgetBytes}
        onChange={(thumbnailBudgetBytes) => stores.settings.setState({ thumbnailBudgetBytes })}
      />
    </>
  );
};

export default ThumbnailBudgetRow;
