// At four bytes a character, the stem and extension fit a file system's limit of 255 bytes.
const MAX_STEM_LENGTH = 60;
const FALLBACK_STEM = 'file';
// Characters that a path or a file URI reserves.
const RESERVED_CHARACTERS = /[\u0000-\u001f/\\:*?"<>|#%[\]{}^`]/g;

const splitFileName = (name) => {
  const suffix = /\.[a-z\d]{1,8}$/i.exec(name)?.[0] ?? '';
  return { stem: name.slice(0, name.length - suffix.length), suffix };
};

const truncateText = (text, maxLength) => [...text].slice(0, maxLength).join('');

/** Returns the lower-case extension without its dot, or ''. */
export const getFileExtension = (name) => splitFileName(name).suffix.slice(1).toLowerCase();

/** Returns a non-empty name of at most maxLength characters, with the same extension. */
export const limitFileName = (name, maxLength) => {
  const { stem, suffix } = splitFileName(name.trim());
  return (truncateText(stem, maxLength - suffix.length) || FALLBACK_STEM) + suffix;
};

/** Returns name as one path segment, which cannot leave its directory. */
export const sanitizeFileName = (name) => {
  const { stem, suffix } = splitFileName(name.replace(RESERVED_CHARACTERS, '_'));
  return (truncateText(stem.replace(/^[.\s]+/, ''), MAX_STEM_LENGTH) || FALLBACK_STEM) + suffix;
};
