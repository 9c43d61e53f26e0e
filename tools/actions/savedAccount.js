const TOKENS_KEY = 'tokens';
const PROFILE_KEY = 'profile';

export const saveTokens = ({ secureStorage }, { userId, accessToken, refreshToken }) =>
  secureStorage.setItem(TOKENS_KEY, JSON.stringify({ userId, accessToken, refreshToken }));

export const saveProfile = ({ settingsStorage }, { user, teamId }) =>
  settingsStorage.setItem(PROFILE_KEY, JSON.stringify({ user, teamId }));

/** Returns {tokens, user, teamId}, or null when signed out. Rejects on a locked phone. */
export const loadSavedAccount = async ({ secureStorage, settingsStorage }) => {
  // The iOS keychain outlives an uninstall, so tokens without their profile are not a sign-in.
  const profile = JSON.parse(await settingsStorage.getItem(PROFILE_KEY));
  if (!profile) return null;
  const tokens = JSON.parse(await secureStorage.getItem(TOKENS_KEY));
  return tokens?.userId === profile.user.id ? { ...profile, tokens } : null;
};

export const clearSavedAccount = async ({ secureStorage, settingsStorage }) => {
  await settingsStorage.removeItem(PROFILE_KEY);
  await secureStorage.removeItem(TOKENS_KEY);
};
