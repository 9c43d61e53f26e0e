export const seedCompany = async ({ admin }) => {
  await admin.api.patch('/team', { phone: '(303) 555-0142', licenceNumber: 'CO-GC-48213' });
};
