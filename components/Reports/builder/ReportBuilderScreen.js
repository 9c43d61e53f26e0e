import { usePermission } from '../../../tools/hooks/usePermission';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import EmptyState from '../../Common/EmptyState';
import Screen from '../../Common/Screen';
import ProjectLoader from '../../Projects/ProjectLoader';
import ReportForm from './ReportForm';

const ReportBuilderScreen = ({ route }) => {
  const { projectId, captureIds } = route.params;
  const { t } = useTranslation();
  const canReport = usePermission('report');

  if (!canReport) {
    return (
      <Screen title={t('reports.newReport')}>
        <EmptyState icon="document-text-outline" title={t('errors.permission_denied')} />
      </Screen>
    );
  }
  return (
    <ProjectLoader
      projectId={projectId}
      renderProject={(project) => <ReportForm project={project} initialCaptureIds={captureIds} />}
    />
  );
};

export default ReportBuilderScreen;
