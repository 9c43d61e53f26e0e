import { useState } from 'react';

import { moveCaptures } from '../../tools/actions/editCaptures';
import { discardUpload } from '../../tools/actions/manageUploads';
import { getProjectTitle } from '../../tools/domain/projectDisplay';
import { isUploadBlocked } from '../../tools/domain/uploadSummary';
import { usePermission } from '../../tools/hooks/usePermission';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ActionSheet from '../Common/ActionSheet';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useToast } from '../Common/useToast';
import MoveSheets from '../Projects/MoveSheets';
import DiscardSheet from './DiscardSheet';
import { useUploadDescription } from './useUploadDescription';

const CAPTURE_KINDS = ['photo', 'video'];

/** The menu of one of `uploads`, and the sheets that it leads to. `sheets` is from useSheets. */
const UploadActions = ({ upload, uploads, sheets: { openSheet, getSheetProps }, onRetry }) => {
  const session = useSession();
  const { files, sharing } = session.services;
  const { t } = useTranslation();
  const description = useUploadDescription(upload);
  const showToast = useToast();
  const canEdit = usePermission('edit');
  const [uploadsToMove, setUploadsToMove] = useState([]);

  const canMove = ({ kind, teamId }) =>
    canEdit && teamId === session.teamId && CAPTURE_KINDS.includes(kind);
  const sameRefusalUploads = uploads.filter(
    (other) => canMove(other) && other.refusalCode && other.refusalCode === upload.refusalCode,
  );

  const { runAction: shareFile } = useAsyncAction(() =>
    sharing.shareFile(files.getUri(upload.path)),
  );

  const { runAction: moveToProject } = useAsyncAction(async (project) => {
    await moveCaptures(session, {
      captureIds: uploadsToMove.map(({ id }) => id),
      projectId: project.id,
    });
    showToast({ tone: 'success', message: t('uploads.moved', { name: getProjectTitle(project) }) });
  });

  const openProjectPicker = (selectedUploads) => {
    setUploadsToMove(selectedUploads);
    openSheet('move');
  };

  const actions = [
    (isUploadBlocked(upload) || upload.status === 'retrying') && {
      icon: 'refresh',
      label: t('uploads.retry'),
      onPress: () => onRetry([upload]),
    },
    canMove(upload) && {
      icon: 'arrow-redo-outline',
      label: t('uploads.move'),
      onPress: () => openProjectPicker([upload]),
    },
    sameRefusalUploads.length > 1 && {
      icon: 'albums-outline',
      label: t('uploads.moveAll', { count: sameRefusalUploads.length }),
      onPress: () => openProjectPicker(sameRefusalUploads),
    },
    { icon: 'share-outline', label: t('uploads.share'), onPress: shareFile },
    isUploadBlocked(upload) && {
      icon: 'trash-outline',
      label: t('uploads.discard.action'),
      isDanger: true,
      onPress: () => openSheet('discard'),
    },
  ];

  return (
    <>
      <ActionSheet
        {...getSheetProps('menu')}
        title={upload.projectName ?? t('uploads.noProject')}
        subtitle={description}
        actions={actions}
      />
      <MoveSheets
        {...getSheetProps('move')}
        title={t('uploads.move')}
        excludedProjectId={upload.projectId}
        onSelect={moveToProject}
      />
      <DiscardSheet
        {...getSheetProps('discard')}
        onConfirm={() => discardUpload(session, { uploadId: upload.id })}
      />
    </>
  );
};

export default UploadActions;
