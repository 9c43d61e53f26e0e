import { addDays, endOfDay, formatISO } from 'date-fns';

import { createLink, revokeLink } from '../../apiClient/links';

export const seedLinks = async ({ member, projects, captures }) => {
  const createRoofLink = (fields) => createLink(member, { projectId: projects.roof.id, ...fields });
  const damageIds = captures.roof.filter(({ stage }) => stage === 'before').map(({ id }) => id);

  const links = {
    revoked: await createRoofLink({ label: 'Gutter quote', captureIds: [captures.roof[1].id] }),
    open: await createRoofLink({ label: 'For the homeowner' }),
    locked: await createRoofLink({
      label: 'For the adjuster',
      captureIds: damageIds,
      password: 'secret1',
      expiresAt: formatISO(endOfDay(addDays(new Date(), 7))),
    }),
  };
  await revokeLink(member, links.revoked);
  return { links };
};
