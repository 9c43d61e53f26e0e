import { annotationOperations } from './annotationOperations';
import { attachmentOperations } from './attachmentOperations';
import { captureOperations } from './captureOperations';
import { checklistOperations } from './checklistOperations';
import { commentOperations } from './commentOperations';
import { projectOperations } from './projectOperations';
import { tagOperations } from './tagOperations';
import { templateOperations } from './templateOperations';
import { voiceCaptionOperations } from './voiceCaptionOperations';

/**
 * One kind of offline edit. Its name and payload are stored in the outbox, so changing either
 * needs a database migration.
 *
 * @typedef {object} Operation
 * @property {string} entityType The synced entity that it changes.
 * @property {boolean} [isCreate] It creates that entity, so a refusal keeps it for the user.
 * @property {boolean} [isDelete] It deletes that entity, so the server replies with no body.
 * @property {boolean} [isAutomatic] No user asked for it, so a refusal drops it silently.
 * @property {Function} [getParentIds] (payload) => ids of entities that must be created first.
 * @property {Function} applyPayload (entity or null, payload) => entity or null. It is pure, and
 *   changes nothing when the entity already holds the edit.
 * @property {Function} sendRequest (client, {entityId, payload}) => the server's entity, or null
 *   after a deletion. The entity may bring others along as `relatedEntities`, keyed by type.
 * @property {Function} [onRefused] (transaction, entry) undoes its effects outside the entity.
 */
const OPERATIONS = {
  ...annotationOperations,
  ...attachmentOperations,
  ...captureOperations,
  ...checklistOperations,
  ...commentOperations,
  ...projectOperations,
  ...tagOperations,
  ...templateOperations,
  ...voiceCaptionOperations,
};

/** @returns {Operation} */
export const getOperation = (name) => OPERATIONS[name];
