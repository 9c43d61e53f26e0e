export const closeSheet = (phone) => phone.page.getByRole('dialog').getByLabel('Close').click();
