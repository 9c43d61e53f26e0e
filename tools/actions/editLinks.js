import { patchLink, postLink, postLinkRevocation } from '../api/links';

// The outbox is flushed first, so that a capture just marked team-only, moved or deleted on this
// phone is already outside the link when the server saves it.

export const createLink = async (session, link) => {
  await session.sync.flushOutbox();
  return postLink(session.client, link);
};

export const updateLink = async (session, { linkId, fields }) => {
  await session.sync.flushOutbox();
  return patchLink(session.client, linkId, fields);
};

export const revokeLink = (session, { linkId }) => postLinkRevocation(session.client, linkId);
