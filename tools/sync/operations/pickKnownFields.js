/** Returns the fields of payload whose names are keys of knownFields. */
export const pickKnownFields = (payload, knownFields) =>
  Object.fromEntries(Object.entries(payload).filter(([name]) => name in knownFields));
