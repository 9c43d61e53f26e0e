import { randomBytes, randomUUID } from 'node:crypto';

import { buildCreatedResponse, buildPage } from '../responses';

const PREVIEW_CAPTURE_COUNT = 3;
const LINK_DEFAULTS = {
  label: '',
  state: 'active',
  all: false,
  isFrozen: false,
  captureIds: [],
  withCaptions: true,
  password: null,
  expiresAt: null,
  revokedAt: null,
  viewCount: 0,
  downloadCount: 0,
  excludedCounts: { deleted: 0, moved: 0, internal: 0, pending: 0 },
};

const serializeLink = (team, { password, version, ...link }) => {
  const captureIds = team
    .listEntities('capture')
    .filter(({ id, projectId }) =>
      link.all ? projectId === link.projectId : link.captureIds.includes(id),
    )
    .map(({ id }) => id)
    .reverse();
  return {
    ...link,
    hasPassword: password !== null,
    captureCount: captureIds.length,
    coverCaptureId: captureIds[0] ?? null,
    previewCaptureIds: captureIds.slice(0, PREVIEW_CAPTURE_COUNT),
  };
};

export const listLinks = ({ team, query }) =>
  buildPage(
    team
      .listEntities('link')
      .filter(({ projectId }) => !query.projectId || projectId === query.projectId)
      .map((link) => serializeLink(team, link))
      .reverse(),
  );

export const createLink = ({ state, team, user, body }) => {
  const storedLink = team.findEntity('link', body.id);
  if (storedLink) {
    return serializeLink(team, storedLink);
  }
  const link = team.saveEntity('link', {
    ...LINK_DEFAULTS,
    id: randomUUID(),
    url: `${state.publicUrl}/g/${randomBytes(16).toString('base64url')}`,
    createdBy: user.id,
    createdAt: new Date().toISOString(),
    ...body,
  });
  return buildCreatedResponse(serializeLink(team, link));
};

export const getLink = ({ team, params }) =>
  serializeLink(team, team.getEntity('link', params.linkId));

export const updateLink = ({ team, params, body }) =>
  serializeLink(team, team.updateEntity('link', params.linkId, body));

export const revokeLink = ({ team, params }) =>
  updateLink({ team, params, body: { state: 'revoked', revokedAt: new Date().toISOString() } });
