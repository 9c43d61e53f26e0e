import { createStore } from 'zustand/vanilla';

export const SIGNED_OUT_STATE = {
  /** 'signedOut', 'signedIn', or 'locked' while secure storage can't be read. */
  status: 'signedOut',
  user: null,
  teamId: null,
  session: null,
  accessToken: null,
  /** The address of the account whose session the server ended. */
  expiredEmail: null,
};

export const createAccountStore = () => createStore(() => SIGNED_OUT_STATE);

export const selectMembership = ({ user, teamId }) =>
  user?.memberships.find((membership) => membership.teamId === teamId) ?? null;

export const selectRole = (state) => selectMembership(state)?.role ?? null;
