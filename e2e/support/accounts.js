import { randomBytes } from 'node:crypto';

import { createStaffedTeam, signUp } from '../../dev/apiClient/accounts';
import { LOGINS, TEAM_NAME } from '../../dev/seed/logins';

export const createEmail = (prefix = 'user') =>
  `${prefix}.${randomBytes(4).toString('hex')}@example.com`;

/** An account that is in no team. */
export const createTestAccount = (server, fields) =>
  signUp(server, { email: createEmail(), displayName: 'Sam Becker', ...fields });

export const createTestTeam = (server, name = TEAM_NAME) =>
  createStaffedTeam(server, {
    name,
    people: LOGINS.map(({ role, displayName }) => ({
      role,
      displayName,
      email: createEmail(role),
    })),
  });
