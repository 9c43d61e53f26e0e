import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  fetchInvites,
  postInvite,
  postInviteResend,
  postInviteRevocation,
} from '../../tools/api/invites';
import { useSession } from '../../tools/hooks/useSession';

const getQueryKey = (teamId) => ['invites', teamId];

/** Lists the invites that are neither revoked nor used up. */
export const useInvites = () => {
  const { client, teamId, services } = useSession();

  return useQuery({
    queryKey: getQueryKey(teamId),
    queryFn: () => fetchInvites(client),
    select: (invites) =>
      invites.map((invite) => ({
        ...invite,
        isExpired: Date.parse(invite.expiresAt) <= services.clock.getNowMs(),
      })),
  });
};

export const useInviteActions = () => {
  const { client, teamId } = useSession();
  const queryClient = useQueryClient();

  const createAction = (sendRequest) => async (fieldsOrId) => {
    const reply = await sendRequest(client, fieldsOrId);
    await queryClient.invalidateQueries({ queryKey: getQueryKey(teamId) });
    return reply;
  };

  return {
    createInvite: createAction(postInvite),
    resendInvite: createAction(postInviteResend),
    revokeInvite: createAction(postInviteRevocation),
  };
};
