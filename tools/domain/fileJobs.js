// A file job is a report or an export: server work that ends with one file.

export const MAX_PENDING_CAPTURE_COUNT = 5_000;
export const MAX_PENDING_FILE_COUNT = 5_000;

const FINISHED_STATES = ['ready', 'failed'];

export const isJobRunning = (job) => !FINISHED_STATES.includes(job.state);
