/** Returns a copy of set with value added, or removed if it was present. */
export const toggleSetMember = (set, value) => {
  const copy = new Set(set);
  if (!copy.delete(value)) copy.add(value);
  return copy;
};
