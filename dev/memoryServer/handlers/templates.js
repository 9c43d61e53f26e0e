import { createEntityOnce } from '../createEntityOnce';
import { buildPage } from '../responses';

const ENTITY_TYPE = 'checklistTemplate';

export const listChecklistTemplates = ({ team }) =>
  buildPage(team.listEntities(ENTITY_TYPE).reverse());

export const createChecklistTemplate = ({ team, body }) =>
  createEntityOnce(team, ENTITY_TYPE, { items: [], ...body });

export const getChecklistTemplate = ({ team, params }) =>
  team.getEntity(ENTITY_TYPE, params.templateId);

export const updateChecklistTemplate = ({ team, params, body }) =>
  team.updateEntity(ENTITY_TYPE, params.templateId, body);

export const deleteChecklistTemplate = ({ team, params }) =>
  team.deleteEntity(ENTITY_TYPE, params.templateId);
