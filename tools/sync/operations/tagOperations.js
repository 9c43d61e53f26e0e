import {
  patchTag,
  postCaptureTag,
  requestCaptureTagRemoval,
  requestTagDeletion,
} from '../../api/tags';
import { isSameTagName } from '../../domain/tags';

const listOtherUnsentNames = ({ unsentTagNames = [] }, name) =>
  unsentTagNames.filter((unsentName) => !isSameTagName(unsentName, name));

export const tagOperations = {
  // The server assigns a new tag's id, so until it replies the capture holds the name.
  addCaptureTag: {
    entityType: 'capture',
    applyPayload: (capture, { name }) =>
      capture && { ...capture, unsentTagNames: [...listOtherUnsentNames(capture, name), name] },
    sendRequest: async (client, { entityId, payload }) => {
      const { capture, ...tag } = (await postCaptureTag(client, entityId, payload)) ?? {};
      return { ...capture, relatedEntities: { tag } };
    },
  },
  removeCaptureTag: {
    entityType: 'capture',
    applyPayload: (capture, { name, removedIds }) =>
      capture && {
        ...capture,
        tagIds: capture.tagIds.filter((tagId) => !removedIds.includes(tagId)),
        unsentTagNames: listOtherUnsentNames(capture, name),
      },
    sendRequest: (client, { entityId, payload }) =>
      requestCaptureTagRemoval(client, entityId, payload),
  },
  renameTag: {
    entityType: 'tag',
    applyPayload: (tag, fields) => tag && { ...tag, ...fields },
    sendRequest: (client, { entityId, payload }) => patchTag(client, entityId, payload),
  },
  deleteTag: {
    entityType: 'tag',
    isDelete: true,
    applyPayload: () => null,
    sendRequest: (client, { entityId }) => requestTagDeletion(client, entityId),
  },
};
