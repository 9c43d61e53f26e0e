import { useTranslation } from '../../tools/hooks/useTranslation';
import MoveSheets from '../Projects/MoveSheets';
import { useBulkActions } from '../Selection/useBulkActions';

const MoveCaptureSheet = ({ capture, isVisible, onClose }) => {
  const { t } = useTranslation();
  const { moveToProject } = useBulkActions([capture], onClose);

  return (
    <MoveSheets
      isVisible={isVisible}
      title={t('uploads.move')}
      excludedProjectId={capture.projectId}
      onSelect={moveToProject}
      onClose={onClose}
    />
  );
};

export default MoveCaptureSheet;
