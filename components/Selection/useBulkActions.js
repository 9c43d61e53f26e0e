import {
  deleteCaptures,
  moveCaptures,
  restoreCaptures,
  updateCaptures,
} from '../../tools/actions/editCaptures';
import { canDeleteRecord } from '../../tools/domain/permissions';
import { getProjectTitle } from '../../tools/domain/projectDisplay';
import { useRole } from '../../tools/hooks/usePermission';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useToast } from '../Common/useToast';

const getIds = (captures) => captures.map(({ id }) => id);

/** The edits that apply to several captures at once. Each works offline, then calls onDone. */
export const useBulkActions = (captures, onDone) => {
  const session = useSession();
  const role = useRole();
  const showToast = useToast();
  const { t } = useTranslation();
  const { runAction: runUndo } = useAsyncAction((undoEdit) => undoEdit());
  const projectIds = [...new Set(captures.map(({ projectId }) => projectId))];

  const moveBack = async () => {
    for (const projectId of projectIds) {
      const captureIds = getIds(captures.filter((capture) => capture.projectId === projectId));
      await moveCaptures(session, { captureIds, projectId });
    }
  };

  const { runAction: moveToProject } = useAsyncAction(async (project) => {
    await moveCaptures(session, { captureIds: getIds(captures), projectId: project.id });
    showToast({
      message: t('selection.moved', { count: captures.length, project: getProjectTitle(project) }),
      onUndo: () => runUndo(moveBack),
    });
    onDone();
  });

  const { runAction: updateFields } = useAsyncAction(async (fields) => {
    await updateCaptures(session, { captureIds: getIds(captures), fields });
    showToast({ tone: 'success', message: t('selection.updated', { count: captures.length }) });
    onDone();
  });

  const { runAction: moveToTrash } = useAsyncAction(async () => {
    const user = { role, userId: session.userId };
    const forbiddenCount = captures.filter((capture) => !canDeleteRecord(user, capture)).length;
    if (forbiddenCount > 0) {
      showToast({ tone: 'danger', message: t('selection.notYours', { count: forbiddenCount }) });
      return;
    }
    await deleteCaptures(session, { captureIds: getIds(captures) });
    showToast({
      message: t('selection.deleted', { count: captures.length }),
      onUndo: () => runUndo(() => restoreCaptures(session, { captures })),
    });
    onDone();
  });

  return { projectIds, moveToProject, updateFields, moveToTrash };
};
