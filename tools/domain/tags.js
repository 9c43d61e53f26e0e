// Control characters, the zero-width space and the byte order mark, which the server also drops.
const INVISIBLE_CHARACTERS = /[\p{Cc}\u200b\ufeff]/gu;

export const cleanTagName = (text) =>
  text.replace(/\s+/g, ' ').replace(INVISIBLE_CHARACTERS, '').normalize('NFC').trim();

/** Names with the same key are one tag. The server applies the same rule. */
const getTagKey = (name) => cleanTagName(name).toLowerCase();

export const isSameTagName = (first, second) => getTagKey(first) === getTagKey(second);

export const findTagByName = (tags, name) => tags.find((tag) => isSameTagName(tag.name, name));

/**
 * Combines tag entities and the names in unsent edits into one {id, ids, name} for each name, most
 * recently used first. `ids` holds every id by which a capture may refer to the tag, and `id` is
 * undefined until the server has the tag. unsentNames lists the latest first.
 */
export const combineTags = (entities, unsentNames = []) => {
  const mergedIds = new Set(entities.flatMap((entity) => entity.mergedIds));
  const liveEntities = entities
    .filter(({ id }) => !mergedIds.has(id))
    .sort((first, second) => Date.parse(second.lastUsedAt) - Date.parse(first.lastUsedAt));

  const tagsByKey = new Map(unsentNames.map((name) => [getTagKey(name), { ids: [], name }]));
  for (const entity of liveEntities) {
    const key = getTagKey(entity.name);
    tagsByKey.set(key, {
      id: entity.mergeTargetId ?? entity.id,
      ids: [...(tagsByKey.get(key)?.ids ?? []), entity.id, ...entity.mergedIds],
      name: entity.name,
    });
  }
  return [...tagsByKey.values()];
};

/** Lists the names of a capture's tags. The id of a deleted tag has no name. */
export const listCaptureTagNames = ({ tagIds = [], unsentTagNames = [] }, tags) => {
  const names = [
    ...tagIds.map((tagId) => tags.find(({ ids }) => ids.includes(tagId))?.name),
    ...unsentTagNames.map((name) => findTagByName(tags, name)?.name ?? name),
  ];
  return [...new Set(names.filter(Boolean))];
};
