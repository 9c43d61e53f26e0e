/** Creates a link to `captureIds`, or to the whole project without them. */
export const createLink = (account, fields) =>
  account.api.post('/links', { all: !fields.captureIds, ...fields });

export const revokeLink = (account, link) => account.api.post(`/links/${link.id}/revoke`);
