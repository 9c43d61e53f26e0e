import { randomInt, randomUUID } from 'node:crypto';

import { normalizeEmail } from '../../../tools/domain/accountInput';
import { HttpError } from '../responses';
import { getUserByToken, serializeUser } from '../users';

const findUser = (state, email) =>
  [...state.users.values()].find((user) => user.email === normalizeEmail(email));

const createUser = (state, { email, locale = 'en' }) => {
  const user = { id: randomUUID(), email: normalizeEmail(email), displayName: '', locale };
  state.users.set(user.id, user);
  return user;
};

const signInUser = (state, user) => {
  const token = randomUUID();
  state.userIdsByToken.set(token, user.id);
  return { accessToken: token, refreshToken: token, user: serializeUser(state, user) };
};

export const sendCode = ({ state, body }) => {
  state.inbox.addMessage({
    to: normalizeEmail(body.email),
    subject: 'Your sign-in code',
    text: String(randomInt(100_000, 1_000_000)),
  });
};

export const verifyCode = ({ state, body }) => {
  const message = state.inbox.listMessages(normalizeEmail(body.email)).findLast(({ code }) => code);
  if (body.code !== message?.code) {
    throw new HttpError(400, 'wrong_code', `code is not the last one sent to ${body.email}`);
  }
  return signInUser(state, findUser(state, body.email) ?? createUser(state, body));
};

export const signInWithPassword = ({ state, body }) => {
  const user = findUser(state, body.email);
  if (user?.password !== body.password) {
    throw new HttpError(400, 'wrong_password', 'email and password match no account');
  }
  return signInUser(state, user);
};

export const refreshTokens = ({ state, body: { refreshToken } }) => {
  const userId = state.userIdsByToken.get(refreshToken);
  if (userId && !state.users.has(userId)) {
    throw new HttpError(401, 'account_deleted', `User ${userId} is deleted`, {
      epoch: state.epoch,
    });
  }
  getUserByToken(state, refreshToken);
  return { accessToken: refreshToken, refreshToken };
};

export const signOut = ({ state, body }) => {
  state.userIdsByToken.delete(body.refreshToken);
};

export const signOutOtherDevices = ({ state, user, token }) => {
  for (const [otherToken, userId] of state.userIdsByToken) {
    if (userId === user.id && otherToken !== token) {
      state.userIdsByToken.delete(otherToken);
    }
  }
};
