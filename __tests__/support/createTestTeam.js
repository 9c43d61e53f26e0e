import { createStaffedTeam } from '../../dev/apiClient/accounts';
import { createMemoryServer } from '../../dev/memoryServer/createMemoryServer';

const PEOPLE = [
  { email: 'ada@example.com', displayName: 'Ada Moreno' },
  { email: 'marc@example.com', displayName: 'Marc Dubois' },
  { email: 'vera@example.com', displayName: 'Vera Olsen' },
];

/** Returns {server, team}: a new in-memory server and its team of an admin, a member and a viewer. */
export const createTestTeam = async () => {
  const server = createMemoryServer();
  const team = await createStaffedTeam(server, { name: 'Ridgeline Roofing', people: PEOPLE });
  return { server, team };
};
