import { randomUUID } from 'node:crypto';

import { cleanTagName, findTagByName } from '../../../tools/domain/tags';
import { changeCapture } from '../changeCapture';
import { buildPage } from '../responses';

const listTagIds = (tag) => (tag ? [tag.id, ...tag.mergedIds] : []);

const findTag = (team, { tagId, name = '' }) => {
  const tags = team.listEntities('tag');
  return tags.find((tag) => listTagIds(tag).includes(tagId)) ?? findTagByName(tags, name);
};

export const listTags = ({ team }) => buildPage(team.listEntities('tag').reverse());

export const addCaptureTag = ({ team, params, body }) => {
  const { tagIds } = team.getEntity('capture', params.captureId);
  const tag = team.saveEntity('tag', {
    ...(findTag(team, body) ?? { id: randomUUID(), name: cleanTagName(body.name), mergedIds: [] }),
    lastUsedAt: new Date().toISOString(),
  });
  const capture = changeCapture(team, params.captureId, {
    tagIds: [...new Set([...tagIds, tag.id])],
  });
  return { ...tag, capture };
};

export const removeCaptureTag = ({ team, params, query }) => {
  const { tagIds } = team.getEntity('capture', params.captureId);
  const removedIds = listTagIds(findTag(team, query));
  return changeCapture(team, params.captureId, {
    tagIds: tagIds.filter((id) => !removedIds.includes(id)),
  });
};

export const renameTag = ({ team, params, body }) => {
  const tag = findTag(team, { tagId: params.tagId }) ?? team.getEntity('tag', params.tagId);
  const targetTag = findTag(team, body) ?? tag;
  if (targetTag === tag) return team.updateEntity('tag', tag.id, { name: cleanTagName(body.name) });
  team.deleteEntity('tag', tag.id);
  return team.updateEntity('tag', targetTag.id, {
    mergedIds: [...targetTag.mergedIds, ...listTagIds(tag)],
  });
};

export const deleteTag = ({ team, params }) => team.deleteEntity('tag', params.tagId);
