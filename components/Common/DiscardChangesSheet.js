import { useTranslation } from '../../tools/hooks/useTranslation';
import ConfirmSheet from './ConfirmSheet';

const DiscardChangesSheet = (sheetProps) => {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...sheetProps}
    />
  );
};

export default DiscardChangesSheet;
