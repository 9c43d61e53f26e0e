import { getTemplate } from '../database/checklists';
import { numberItems } from '../domain/checklistItems';
import { commitEdit } from '../sync/enqueueEdits';

/** Creates a template with the titles and types of `items`, and returns its id. */
export const createTemplate = async (session, { name, items }) => {
  const id = session.services.createId();
  const payload = { id, name, items: numberItems(items) };
  await commitEdit(session, { operation: 'createTemplate', entityId: id, payload });
  return id;
};

/** Sends only what differs from `template`, so that a teammate's edit to the other field survives. */
const updateTemplate = (session, { template, name, items }) => {
  const numberedItems = numberItems(items);
  const hasNewItems = JSON.stringify(numberedItems) !== JSON.stringify(numberItems(template.items));
  const payload = {
    ...(name !== template.name && { name }),
    ...(hasNewItems && { items: numberedItems }),
  };
  return commitEdit(session, { operation: 'updateTemplate', entityId: template.id, payload });
};

/** Updates `template`, or creates one if it is null or a teammate has deleted it. */
export const saveTemplate = async (session, { template, ...fields }) => {
  const { database, teamId } = session;
  const storedTemplate = await getTemplate(database, { teamId, templateId: template?.id });
  if (storedTemplate) await updateTemplate(session, { template, ...fields });
  else await createTemplate(session, fields);
};

export const deleteTemplate = (session, { templateId }) =>
  commitEdit(session, { operation: 'deleteTemplate', entityId: templateId });
