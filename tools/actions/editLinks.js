import { patchLink, postLink, postLinkRevocation } from '../api/links';
import { sendCaptureEdits } from './sendCaptureEdits';

// Fields that choose no captures, such as a new password, must not wait for the outbox.
const sendEditsInScope = async (session, { all, captureIds }) => {
  if (all) await sendCaptureEdits(session);
  else if (captureIds) await sendCaptureEdits(session, { captureIds });
};

export const createLink = async (session, link) => {
  await sendEditsInScope(session, link);
  return postLink(session.client, link);
};

export const updateLink = async (session, { linkId, fields }) => {
  await sendEditsInScope(session, fields);
  return patchLink(session.client, linkId, fields);
};

export const revokeLink = (session, { linkId }) => postLinkRevocation(session.client, linkId);
