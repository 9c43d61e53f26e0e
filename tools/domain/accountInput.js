export const SIGN_IN_CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const LINK_TOKEN_PATTERN = /join\/([0-9a-f]{32})/i;
const BARE_TOKEN_PATTERN = /^\s*([0-9a-f]{32})\s*$/i;

export const normalizeEmail = (text) => text.trim().toLowerCase();

export const isValidEmail = (text) => EMAIL_PATTERN.test(normalizeEmail(text));

/** Keeps the digits of typed or pasted text, such as "123 456". */
export const parseSignInCode = (text) => text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);

/** Returns the token of the web or app join link anywhere in text, or null. */
export const parseJoinToken = (text) => {
  const match = text.match(LINK_TOKEN_PATTERN) ?? text.match(BARE_TOKEN_PATTERN);
  return match ? match[1].toLowerCase() : null;
};
