import { saveAttachment } from '../../tools/actions/editAttachments';
import { getProjectTitle } from '../../tools/domain/projectDisplay';
import { usePermission } from '../../tools/hooks/usePermission';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from '../Common/Button';
import OfflineBanner from '../Common/OfflineBanner';
import Screen from '../Common/Screen';
import { useAsyncAction } from '../Common/useAsyncAction';
import ProjectLoader from '../Projects/ProjectLoader';
import AttachmentList from './AttachmentList';

const ProjectFilesScreen = ({ route }) => {
  const { projectId } = route.params;
  const session = useSession();
  const { t } = useTranslation();
  const canEdit = usePermission('edit');

  const { runAction: addFile, isPending } = useAsyncAction(
    async () => {
      const file = await session.services.pickers.pickDocument();
      if (file) await saveAttachment(session, { projectId, file });
    },
    { errorArea: 'attachments' },
  );

  const renderProject = (project) => (
    <Screen
      title={t('attachments.title')}
      subtitle={getProjectTitle(project)}
      banner={canEdit && <OfflineBanner message={t('attachments.offline')} />}
      footer={
        canEdit && (
          <Button icon="add" label={t('attachments.add')} isLoading={isPending} onPress={addFile} />
        )
      }
    >
      <AttachmentList projectId={projectId} />
    </Screen>
  );

  return <ProjectLoader projectId={projectId} renderProject={renderProject} />;
};

export default ProjectFilesScreen;
