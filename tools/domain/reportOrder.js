// Mirrors server/documents/sections.py, so that the builder shows the numbers that the PDF prints.
// A group is [photo] or [before, after].

const SUBSECTION_ORDER = [null, 'before', 'during', 'after', 'pair'];

const pairPhotos = (photos) => {
  const photosById = new Map(photos.map((photo) => [photo.id, photo]));
  const pairsById = new Map();
  for (const after of photos) {
    const before = photosById.get(after.beforeCaptureId);
    if (before && before !== after && !pairsById.has(before.id) && !pairsById.has(after.id)) {
      const pair = [before, after];
      pairsById.set(before.id, pair).set(after.id, pair);
    }
  }
  return [...new Set(photos.map((photo) => pairsById.get(photo.id) ?? [photo]))];
};

const getAreaKey = (group) => (group[0].area || group.at(-1).area || '').toLowerCase();

const getSubsectionIndex = (group) =>
  SUBSECTION_ORDER.indexOf(group.length === 2 ? 'pair' : (group[0].stage ?? null));

const sortBySection = (groups) => {
  const areaKeys = [...new Set(groups.map(getAreaKey).filter(Boolean)), ''];
  const getAreaIndex = (group) => areaKeys.indexOf(getAreaKey(group));
  return [...groups].sort(
    (first, second) =>
      getAreaIndex(first) - getAreaIndex(second) ||
      getSubsectionIndex(first) - getSubsectionIndex(second),
  );
};

/** Returns the groups of photos in the order that the PDF prints them. */
export const arrangePhotos = (photos, { withSections }) =>
  withSections ? sortBySection(pairPhotos(photos)) : pairPhotos(photos);

/**
 * Returns the draft fields after a move. withSections turns off if sections would put the moved
 * group anywhere but at toIndex.
 */
export const moveGroup = (groups, { fromIndex, toIndex, withSections }) => {
  const movedGroup = groups[fromIndex];
  const movedGroups = groups.filter((group) => group !== movedGroup);
  movedGroups.splice(toIndex, 0, movedGroup);
  return {
    captureIds: movedGroups.flat().map(({ id }) => id),
    withSections: withSections && sortBySection(movedGroups)[toIndex] === movedGroup,
  };
};
