// server/library/words.py holds the same rules, so that a search finds the same offline.

const COMBINING_MARKS = /\p{M}/gu;
const WORDS = /[\p{L}\p{N}]+/gu;
const LETTER_OR_DIGIT_RUNS = /\d+|\D+/g;
const LIGATURES = { œ: 'oe', æ: 'ae', ß: 'ss' };
const MIN_INFLECTED_WORD_LENGTH = 3;

export const MAX_SEARCH_LENGTH = 100;

// Singular and plural endings in English, Spanish and French.
const NUMBER_SUFFIX_PAIRS = [
  ['', 's'],
  ['', 'es'],
  ['y', 'ies'],
  ['f', 'ves'],
  ['fe', 'ves'],
  ['foot', 'feet'],
  ['z', 'ces'],
  ['u', 'ux'],
  ['al', 'aux'],
  ['ail', 'aux'],
];

// A team can mix languages, so a stage is found by its label in each of them.
export const STAGE_SEARCH_LABELS = {
  before: 'before antes avant',
  during: 'during durante pendant',
  after: 'after después après',
};

const SEARCHED_VALUES_BY_ENTITY_TYPE = {
  project: (project) => [
    project.name,
    project.address,
    project.customerName,
    project.customerPhone,
    project.customerPhone?.replace(/\D/g, ''),
    project.claimNumber,
    project.lossDate,
    project.notes,
  ],
  capture: (capture) => [
    capture.caption,
    ...(capture.voiceCaptions ?? []).map(({ text }) => text),
    capture.area,
    STAGE_SEARCH_LABELS[capture.stage],
    ...(capture.unsentTagNames ?? []),
  ],
  checklist: (checklist) => checklist.items.map((item) => item.scanValue),
};

/** Splits text into lower-case words without accents or punctuation. */
export const splitSearchWords = (text) =>
  text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/[œæß]/g, (ligature) => LIGATURES[ligature])
    .match(WORDS) ?? [];

const splitTokens = (text) =>
  text
    .split(/\s+/)
    .map(splitSearchWords)
    .filter((parts) => parts.length > 0);

/** Lists the words by which text is found. "PANEL-4" and "panel4" give all three forms. */
const listIndexWords = (text) => {
  const words = splitTokens(text).flatMap((parts) => {
    const joinedParts = parts.join('');
    return [...parts, joinedParts, ...joinedParts.match(LETTER_OR_DIGIT_RUNS)];
  });
  return [...new Set(words)];
};

/** Lists the other-number forms of word that a prefix match would miss. */
const listInflections = (word) =>
  NUMBER_SUFFIX_PAIRS.flatMap(([singular, plural]) => [
    [singular, plural],
    [plural, singular],
  ])
    .filter(([suffix]) => word.endsWith(suffix))
    .map(([suffix, otherSuffix]) => word.slice(0, word.length - suffix.length) + otherSuffix)
    .filter((form) => Math.min(word.length, form.length) >= MIN_INFLECTED_WORD_LENGTH)
    .filter((form) => !form.startsWith(word));

/**
 * Returns a term for each word of search. A term matches a word that starts with one of its
 * `prefixes` or equals one of its `inflections`. Both terms of "re-roof" also match "reroof".
 */
export const parseSearchTerms = (search) =>
  splitTokens(search).flatMap((parts) =>
    parts.map((part) => ({
      prefixes: [...new Set([part, parts.join('')])],
      inflections: listInflections(part),
    })),
  );

export const matchesTerm = (text, { prefixes, inflections }) =>
  listIndexWords(text).some(
    (word) => inflections.includes(word) || prefixes.some((prefix) => word.startsWith(prefix)),
  );

export const matchesSearch = (text, search) =>
  parseSearchTerms(search).every((term) => matchesTerm(text, term));

/** Each word stands between spaces, so that the LIKE pattern '% word%' matches a word prefix. */
export const buildSearchText = (entityType, entity) => {
  const values = SEARCHED_VALUES_BY_ENTITY_TYPE[entityType]?.(entity) ?? [];
  return ['', ...listIndexWords(values.join(' ')), ''].join(' ');
};
