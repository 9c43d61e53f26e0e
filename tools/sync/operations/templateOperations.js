import { patchTemplate, postTemplate, requestTemplateDeletion } from '../../api/templates';

export const templateOperations = {
  createTemplate: {
    entityType: 'checklistTemplate',
    isCreate: true,
    applyPayload: (template, payload) => template ?? payload,
    sendRequest: (client, { payload }) => postTemplate(client, payload),
  },
  updateTemplate: {
    entityType: 'checklistTemplate',
    applyPayload: (template, fields) => template && { ...template, ...fields },
    sendRequest: (client, { entityId, payload }) => patchTemplate(client, entityId, payload),
  },
  deleteTemplate: {
    entityType: 'checklistTemplate',
    isDelete: true,
    applyPayload: () => null,
    sendRequest: (client, { entityId }) => requestTemplateDeletion(client, entityId),
  },
};
