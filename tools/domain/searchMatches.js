import { getProjectSubtitle, getProjectTitle } from './projectDisplay';
import { matchesTerm, STAGE_SEARCH_LABELS } from './searchText';

// Captures each run of non-spaces, without the punctuation at its ends.
const TOKENS = /([\p{L}\p{N}](?:\S*[\p{L}\p{N}\p{M}])?)/u;
const MAX_LEADING_CONTEXT_LENGTH = 30;

const matchesAnyTerm = (text, terms) => terms.some((term) => matchesTerm(text, term));

/** Splits text into segments, [{text, isMatch}], whose texts join to the original. */
export const splitMatches = (text, terms) =>
  text
    .split(TOKENS)
    .filter(Boolean)
    .map((segment) => ({ text: segment, isMatch: matchesAnyTerm(segment, terms) }));

/** Returns text on one line, without the start if that would push the first match out of view. */
export const buildExcerpt = (text, terms) => {
  const words = text.split(/\s+/);
  const matchIndex = Math.max(
    words.findIndex((word) => matchesAnyTerm(word, terms)),
    0,
  );
  const startIndex = words.findIndex(
    (_, index) => words.slice(index, matchIndex).join(' ').length <= MAX_LEADING_CONTEXT_LENGTH,
  );
  return `${startIndex > 0 ? '…' : ''}${words.slice(startIndex).join(' ')}`;
};

const listDetails = (capture, project) =>
  [
    ...capture.tags.map((text) => ({ field: 'tag', text })),
    ...capture.voiceCaptions.map(({ text }) => ({ field: 'voiceCaption', text })),
    { field: 'area', text: capture.area },
    { field: 'stage', text: capture.stage, alias: STAGE_SEARCH_LABELS[capture.stage] },
    { field: 'projectName', text: getProjectSubtitle(project) },
    { field: 'customerName', text: project.customerName },
    {
      field: 'customerPhone',
      text: project.customerPhone,
      alias: project.customerPhone?.replace(/\D/g, ''),
    },
    { field: 'claimNumber', text: project.claimNumber },
    { field: 'lossDate', text: project.lossDate },
    { field: 'notes', text: project.notes },
  ].filter(({ text }) => text);

/** Lists {field, text} for the terms that neither the caption nor the project's title explains. */
export const listMatchedDetails = ({ capture, project = {}, terms }) => {
  const visibleText = `${capture.caption} ${getProjectTitle(project) ?? ''}`;
  const details = listDetails(capture, project);
  const matchedDetails = terms
    .filter((term) => !matchesTerm(visibleText, term))
    .map((term) => details.find(({ text, alias = '' }) => matchesTerm(`${text} ${alias}`, term)));
  return [...new Set(matchedDetails)].filter(Boolean).map(({ field, text }) => ({ field, text }));
};
