const EDIT_TEXT_PATTERN = /edit-\d+\b/g;

const findEditTexts = (text) => text.match(EDIT_TEXT_PATTERN) ?? [];

/** What users did and what the network saw in one run, kept independently of the app. */
export const createHistory = () => {
  let editCount = 0;

  const history = {
    /** By SHA-256: {stepIndex, userId, isInternal, isPromised}. The app must keep a promised shot. */
    shots: new Map(),
    /** The captures that a user asked to delete. */
    deletedIds: new Set(),
    deletedSha256s: new Set(),
    /** The id of the edited record, by the edit's unique text. */
    committedTexts: new Map(),
    deliveredTexts: new Set(),
    faultCounts: {},
    requestCount: 0,
    violations: [],
    trace: [],

    createEditText: () => {
      editCount += 1;
      return `edit-${editCount}`;
    },

    addViolation: (message) => {
      history.violations.push(message);
      history.trace.push(`  violation ${message}`);
    },

    countFault: (name) => {
      history.faultCounts[name] = (history.faultCounts[name] ?? 0) + 1;
      history.trace.push(`  fault ${name}`);
    },

    /** For a lasting fault, which counts once however many calls it hits, and not if it hits none. */
    createFaultCounter: (name) => {
      let hasFired = false;
      return () => {
        if (!hasFired) history.countFault(name);
        hasFired = true;
      };
    },

    recordExchange: ({ url, method, body }, reply) => {
      const json = typeof body === 'string' ? body : '';
      const outcome = reply.status < 400 ? reply.status : `${reply.status} ${reply.body}`;
      history.requestCount += 1;
      history.trace.push(`  ${method} ${url} ${json} -> ${outcome}`);
      if (reply.status >= 500) history.addViolation(`${method} ${url} answered ${reply.status}`);
      if (reply.status === 401) return;
      findEditTexts(json).forEach((text) => history.deliveredTexts.add(text));
    },
  };
  return history;
};
