export const THUMBNAIL_BUDGETS_BYTES = [50_000_000, 250_000_000, 1_000_000_000];
export const DEFAULT_THUMBNAIL_BUDGET_BYTES = 250_000_000;

/** Offline downloads stop below this much free space, which is left for the camera. */
export const MIN_FREE_BYTES_FOR_DOWNLOADS = 1_000_000_000;

/** Holds the files that were fetched to be opened or shared, and that nothing else refers to. */
export const DOWNLOADS_DIRECTORY = 'downloads';
