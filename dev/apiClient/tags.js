/** Resolves to the tag, with the tagged `capture`. */
export const addTag = (account, capture, name) =>
  account.api.post(`/captures/${capture.id}/tags`, { name });
