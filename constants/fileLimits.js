// The server enforces the same limits. Checking them here refuses a file before it is queued.
export const MAX_PHOTO_BYTES = 100_000_000;
export const MAX_PHOTO_MEGAPIXELS = 210;
export const MAX_VIDEO_BYTES = 2_000_000_000;
export const MAX_VIDEO_MINUTES = 5;
export const MAX_ATTACHMENT_BYTES = 200_000_000;
export const MAX_LOGO_BYTES = 10_000_000;
