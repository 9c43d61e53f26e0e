import { randomBytes, randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { buildCreatedResponse, buildPage, HttpError } from '../responses';
import { addMembership } from '../users';

const INVITE_LIFETIME_DAYS = 7;

const getExpiryTime = () => addDays(new Date(), INVITE_LIFETIME_DAYS).toISOString();

const findInvite = (team, token) =>
  team.listEntities('invite').find((invite) => invite.token === token);

const isOpenInvite = ({ kind, revoked, usedCount }) =>
  !revoked && (kind === 'link' || usedCount === 0);

const getAcceptableInvite = (state, token) => {
  const team = [...state.teams.values()].find((candidate) => findInvite(candidate, token));
  if (!team) {
    throw new HttpError(404, 'not_found', 'No invite has this token');
  }
  const invite = findInvite(team, token);
  if (invite.revoked) {
    throw new HttpError(410, 'invite_revoked', `Invite ${invite.id} is revoked`);
  }
  return { team, invite };
};

const serializeInvite = ({ inviterName, ...invite }) => invite;

export const listInvites = ({ team }) =>
  buildPage(team.listEntities('invite').filter(isOpenInvite).map(serializeInvite).reverse());

export const createInvite = ({ state, team, user, body }) => {
  const token = randomBytes(16).toString('hex');
  const invite = team.saveEntity('invite', {
    id: randomUUID(),
    email: null,
    token,
    url: `${state.publicUrl}/join/${token}`,
    expiresAt: getExpiryTime(),
    revoked: false,
    usedCount: 0,
    createdAt: new Date().toISOString(),
    inviterName: user.displayName,
    ...body,
  });
  return buildCreatedResponse(serializeInvite(invite));
};

export const resendInvite = ({ team, params }) =>
  serializeInvite(team.updateEntity('invite', params.inviteId, { expiresAt: getExpiryTime() }));

export const revokeInvite = ({ team, params }) =>
  serializeInvite(team.updateEntity('invite', params.inviteId, { revoked: true }));

export const previewInvite = ({ state, body }) => {
  const { team, invite } = getAcceptableInvite(state, body.token);
  const { role, inviterName } = invite;
  return { teamName: team.getEntity('team', team.id).name, role, inviterName };
};

export const acceptInvite = ({ state, user, body }) => {
  const { team, invite } = getAcceptableInvite(state, body.token);
  team.updateEntity('invite', invite.id, { usedCount: invite.usedCount + 1 });
  const membership =
    team.findEntity('membership', user.id) ?? addMembership(team, user, invite.role);
  return { ...membership, teamName: team.getEntity('team', team.id).name };
};
