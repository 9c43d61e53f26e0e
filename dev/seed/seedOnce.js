import { createStaffedTeam } from '../apiClient/accounts';
import { createApiClient } from '../apiClient/createApiClient';
import { LOGINS, TEAM_NAME } from './logins';
import { seedTeam } from './seedTeam';

const hasAnyLogin = async (server) => {
  const api = createApiClient(server);
  const responses = await Promise.all(
    LOGINS.map(({ email, password }) =>
      api.sendRequest('POST', '/auth/password', { json: { email, password } }),
    ),
  );
  return responses.some((response) => response.ok);
};

export const seedOnce = async (server) => {
  if (await hasAnyLogin(server)) {
    return;
  }
  console.log(`Seeding ${TEAM_NAME}…`);
  await seedTeam(await createStaffedTeam(server, { name: TEAM_NAME, people: LOGINS }));
};
