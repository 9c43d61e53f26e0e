import { deleteOutboxEntry, listTeamEntries } from '../database/outbox';
import { listTags } from '../database/tags';
import { cleanTagName, findTagByName, isSameTagName } from '../domain/tags';
import { commitEdits, enqueueEdits } from '../sync/enqueueEdits';
import { redirectEntry } from '../sync/redirectEntry';
import { refreshEntities } from '../sync/refreshEntities';

const CAPTURE_TAG_OPERATIONS = ['addCaptureTag', 'removeCaptureTag'];

/** Returns the team's tag with this name in any spelling, or a new one. */
const resolveTag = async (database, teamId, name) =>
  findTagByName(await listTags(database, { teamId }), name) ?? {
    ids: [],
    name: cleanTagName(name),
  };

const buildEdits = (operation, entityIds, payload) =>
  entityIds.map((entityId) => ({ operation, entityId, payload }));

const listEntriesNamingTag = async (transaction, teamId, { name }) => {
  const entries = await listTeamEntries(transaction, { teamId });
  return entries.filter(
    ({ operation, payload }) =>
      CAPTURE_TAG_OPERATIONS.includes(operation) && isSameTagName(payload.name, name),
  );
};

export const addTagToCaptures = async (session, { captureIds, name }) => {
  const tag = await resolveTag(session.database, session.teamId, name);
  const payload = { name: tag.name, tagId: tag.id };
  await commitEdits(session, buildEdits('addCaptureTag', captureIds, payload));
};

export const removeTagFromCaptures = async (session, { captureIds, name }) => {
  const tag = await resolveTag(session.database, session.teamId, name);
  const payload = { name: tag.name, tagId: tag.id, removedIds: tag.ids };
  await commitEdits(session, buildEdits('removeCaptureTag', captureIds, payload));
};

/** Renames a tag from listTags for the whole team. If another tag has the name, the two merge. */
export const renameTag = (session, { tag, name: typedName }) =>
  session.database.runTransaction(async (transaction) => {
    const { teamId } = session;
    const { name, id: mergeTargetId } = isSameTagName(tag.name, typedName)
      ? { name: cleanTagName(typedName) }
      : await resolveTag(transaction, teamId, typedName);

    // An unsent edit that kept the old name would create the old tag again.
    const entries = await listEntriesNamingTag(transaction, teamId, tag);
    for (const entry of entries) await redirectEntry(transaction, entry, { name });
    await refreshEntities(transaction, teamId, entries);
    await enqueueEdits(
      transaction,
      session,
      buildEdits('renameTag', tag.ids, { name, mergeTargetId }),
    );
  });

/** Deletes a tag from listTags for the whole team, together with the unsent edits that name it. */
export const deleteTag = (session, { tag }) =>
  session.database.runTransaction(async (transaction) => {
    const entries = await listEntriesNamingTag(transaction, session.teamId, tag);
    for (const entry of entries) await deleteOutboxEntry(transaction, entry);
    await refreshEntities(transaction, session.teamId, entries);
    await enqueueEdits(transaction, session, buildEdits('deleteTag', tag.ids));
  });
