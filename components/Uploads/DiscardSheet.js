import { useTranslation } from '../../tools/hooks/useTranslation';
import ConfirmSheet from '../Common/ConfirmSheet';

const DiscardSheet = (sheetProps) => {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      title={t('uploads.discard.title')}
      message={t('uploads.discard.message')}
      confirmLabel={t('uploads.discard.confirm')}
      {...sheetProps}
    />
  );
};

export default DiscardSheet;
