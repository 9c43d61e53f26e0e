import { v5 as createNameUuid } from 'uuid';

import { DOWNLOADS_DIRECTORY } from '../../constants/storage';

/**
 * Names an account's database and directories by its email address. A user whose account was
 * deleted, or is missing from a restored backup, signs up with a new id and finds the unsent files.
 */
export const getAccountPaths = ({ email }) => {
  const key = createNameUuid(`mailto:${email}`, createNameUuid.URL);
  return {
    databaseName: `account-${key}.db`,
    directory: `accounts/${key}`,
    downloadsDirectory: `${DOWNLOADS_DIRECTORY}/${key}`,
  };
};

/** The thumbnails and previews of one team that were downloaded for offline browsing. */
export const getOfflineDirectory = ({ directory }, teamId) => `${directory}/offline/${teamId}`;
