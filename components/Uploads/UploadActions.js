import { useState } from 'react';

import { moveCaptures } from '../../tools/actions/editCaptures';
import { discardUpload } from '../../tools/actions/manageUploads';
import { getProjectTitle } from '../../tools/domain/projectDisplay';
import { isUploadBlocked } from '../../tools/domain/uploadSummary';
import { usePermission } from '../../tools/hooks/usePermission';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ListRow from '../Common/ListRow';
import Sheet from '../Common/Sheet';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useToast } from '../Common/useToast';
import ProjectPickerSheet from '../Projects/ProjectPickerSheet';
import DiscardSheet from './DiscardSheet';
import { useUploadDescription } from './useUploadDescription';

const CAPTURE_KINDS = ['photo', 'video'];

/** The menu of one upload, and the sheets that it leads to. `uploads` is the whole queue. */
const UploadActions = ({ upload, uploads, onRetry, onClose }) => {
  const session = useSession();
  const { files, sharing } = session.services;
  const { t } = useTranslation();
  const description = useUploadDescription(upload);
  const showToast = useToast();
  const canEdit = usePermission('edit');
  const [uploadsToMove, setUploadsToMove] = useState(null);
  const [isDiscarding, setIsDiscarding] = useState(false);

  const canMove = ({ kind, teamId }) =>
    canEdit && teamId === session.teamId && CAPTURE_KINDS.includes(kind);
  const sameRefusalUploads = uploads.filter(
    (other) => canMove(other) && other.refusalCode && other.refusalCode === upload.refusalCode,
  );

  const { runAction: shareFile } = useAsyncAction(() => {
    onClose();
    return sharing.shareFile(files.getUri(upload.path));
  });

  const { runAction: moveToProject } = useAsyncAction(async (project) => {
    await moveCaptures(session, {
      captureIds: uploadsToMove.map(({ id }) => id),
      projectId: project.id,
    });
    showToast({ tone: 'success', message: t('uploads.moved', { name: getProjectTitle(project) }) });
  });

  const retryUpload = () => {
    onClose();
    onRetry([upload]);
  };

  const menuItems = [
    (isUploadBlocked(upload) || upload.status === 'retrying') && {
      icon: 'refresh',
      title: t('uploads.retry'),
      onPress: retryUpload,
    },
    canMove(upload) && {
      icon: 'folder-open-outline',
      title: t('uploads.move'),
      onPress: () => setUploadsToMove([upload]),
    },
    sameRefusalUploads.length > 1 && {
      icon: 'albums-outline',
      title: t('uploads.moveAll', { count: sameRefusalUploads.length }),
      onPress: () => setUploadsToMove(sameRefusalUploads),
    },
    { icon: 'share-outline', title: t('uploads.share'), onPress: shareFile },
    isUploadBlocked(upload) && {
      icon: 'trash-outline',
      title: t('uploads.discard.action'),
      isDanger: true,
      onPress: () => setIsDiscarding(true),
    },
  ];

  return (
    <>
      <Sheet
        isVisible={!uploadsToMove && !isDiscarding}
        isPadded={false}
        title={upload.projectName ?? t('uploads.noProject')}
        subtitle={description}
        onClose={onClose}
      >
        {menuItems.filter(Boolean).map((item) => (
          <ListRow key={item.icon} iconColor="body" hasChevron={false} {...item} />
        ))}
      </Sheet>
      <ProjectPickerSheet
        isVisible={Boolean(uploadsToMove)}
        title={t('uploads.move')}
        excludedProjectId={upload.projectId}
        onSelect={moveToProject}
        onClose={onClose}
      />
      <DiscardSheet
        isVisible={isDiscarding}
        onConfirm={() => discardUpload(session, { uploadId: upload.id })}
        onClose={onClose}
      />
    </>
  );
};

export default UploadActions;
