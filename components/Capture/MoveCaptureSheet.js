import { useTranslation } from '../../tools/hooks/useTranslation';
import ProjectPickerSheet from '../Projects/ProjectPickerSheet';
import { useBulkActions } from '../Selection/useBulkActions';

const MoveCaptureSheet = ({ capture, isVisible, onClose }) => {
  const { t } = useTranslation();
  const { moveToProject } = useBulkActions([capture], onClose);

  return (
    <ProjectPickerSheet
      isVisible={isVisible}
      title={t('uploads.move')}
      excludedProjectId={capture.projectId}
      onSelect={moveToProject}
      onClose={onClose}
    />
  );
};

export default MoveCaptureSheet;
