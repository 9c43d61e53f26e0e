import { ApiError } from '../api/errors';
import { clearEntryBackOff, listEditedCaptureIds } from '../database/outbox';

/**
 * Sends the outbox, and rejects if it still holds an edit of captureIds, or of any capture without
 * them. The server makes links, reports and exports from its own copies, so an unsent edit would
 * leave an old caption in them, or a photo that was just marked team-only.
 */
export const sendCaptureEdits = async ({ database, teamId, sync }, { captureIds } = {}) => {
  const listEditedIds = () => listEditedCaptureIds(database, { teamId });
  await clearEntryBackOff(database, { entityIds: await listEditedIds() });
  await sync.flushOutbox();

  const editedIds = (await listEditedIds()).filter((id) => !captureIds || captureIds.includes(id));
  if (editedIds.length > 0) {
    const message = `The outbox still holds edits of ${editedIds.length} captures`;
    throw new ApiError({ code: 'edits_not_sent', message });
  }
};
