/** Totals a membership's unsentCaptures over its projects. Returns null when there are none. */
export const summarizeUnsentCaptures = ({ unsentCaptures }) => {
  if (unsentCaptures.length === 0) return null;
  return {
    count: unsentCaptures.reduce((total, { count }) => total + count, 0),
    sinceMs: Math.min(...unsentCaptures.map(({ since }) => Date.parse(since))),
  };
};
