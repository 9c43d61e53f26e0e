import { requestReportDeletion } from '../../tools/api/reports';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ConfirmSheet from '../Common/ConfirmSheet';

const DeleteReportSheet = ({ isVisible, report, onDeleted, onClose }) => {
  const { t } = useTranslation();
  const { client } = useSession();

  const handleConfirm = async () => {
    await requestReportDeletion(client, report.id);
    await onDeleted();
  };

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('reports.delete.title')}
      message={t('reports.delete.message', { title: report.title })}
      confirmLabel={t('reports.delete.action')}
      needsNetwork
      errorArea="reports"
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

export default DeleteReportSheet;
