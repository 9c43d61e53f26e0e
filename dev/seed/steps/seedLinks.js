import { addDays, endOfDay, formatISO } from 'date-fns';

export const seedLinks = async ({ member, projects, captures }) => {
  const createLink = (fields) =>
    member.api.post('/links', { projectId: projects.roof.id, ...fields });
  const damageIds = captures.roof.filter(({ stage }) => stage === 'before').map(({ id }) => id);

  const links = {
    supplier: await createLink({ label: 'Gutter quote', captureIds: [captures.roof[1].id] }),
    customer: await createLink({ label: 'For the homeowner', all: true }),
    adjuster: await createLink({
      label: 'For the adjuster',
      captureIds: damageIds,
      password: 'secret1',
      expiresAt: formatISO(endOfDay(addDays(new Date(), 7))),
    }),
  };
  await member.api.post(`/links/${links.supplier.id}/revoke`);
  return { links };
};
