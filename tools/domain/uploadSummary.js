// In order of precedence: the summary names what the queue is doing, or else what holds it up.
const STATUSES_BY_SUMMARY_STATE = {
  sending: ['sending', 'queued'],
  waitingForWifi: ['waitingForWifi'],
  offline: ['offline'],
  retrying: ['retrying'],
  blocked: ['failed', 'refused'],
};

/** Whether an upload stays unsent until the user acts. */
export const isUploadBlocked = ({ status }) => STATUSES_BY_SUMMARY_STATE.blocked.includes(status);

/** Returns the queue's state with the count and bytes of its items, or null for an empty queue. */
export const summarizeUploads = (uploads, refusedCreateCount = 0) => {
  for (const [state, statuses] of Object.entries(STATUSES_BY_SUMMARY_STATE)) {
    const matches = uploads.filter(({ status }) => statuses.includes(status));
    const remainingBytes = matches.reduce(
      (total, { sizeBytes, receivedBytes }) => total + sizeBytes - receivedBytes,
      0,
    );
    const count = matches.length + (state === 'blocked' ? refusedCreateCount : 0);
    if (count > 0) return { state, count, remainingBytes };
  }
  return null;
};
