import { MAX_LOGO_BYTES } from '../../constants/fileLimits';
import { ApiError } from '../api/errors';
import { uploadFileRange } from '../api/files';
import { patchMember, requestMemberRemoval } from '../api/members';
import { LOGO_ROUTE, patchTeam, requestLogoDeletion } from '../api/teams';

// Screens read each result from SQLite after a pull. The pull is not awaited, because it goes on
// to the projects' captures, which can take minutes after a first sign-in.

/** fields may hold name, phone and licenceNumber. */
export const updateTeam = async (session, fields) => {
  await patchTeam(session.client, fields);
  session.sync.pullChanges();
};

export const changeMemberRole = async (session, { userId, role }) => {
  await patchMember(session.client, userId, { role });
  session.sync.pullChanges();
};

export const removeMember = async (session, { userId }) => {
  await requestMemberRemoval(session.client, userId);
  session.sync.pullChanges();
};

/** Takes the cache copy that the document picker returned, and deletes it afterwards. */
export const uploadLogo = async (session, { uri }) => {
  const { files, createId } = session.services;
  const path = `${session.downloadsDirectory}/logo-${createId()}`;
  await files.moveFile(uri, path);
  try {
    const sizeBytes = await files.getSizeBytes(path);
    if (sizeBytes > MAX_LOGO_BYTES) {
      const message = `Logo sizeBytes ${sizeBytes} exceeds ${MAX_LOGO_BYTES}`;
      throw new ApiError({ code: 'too_large', message });
    }
    await uploadFileRange(session, { route: LOGO_ROUTE, path, sizeBytes, signal: session.signal });
  } finally {
    await files.deleteFile(path);
  }
  session.sync.pullChanges();
};

export const removeLogo = async (session) => {
  await requestLogoDeletion(session.client);
  session.sync.pullChanges();
};
