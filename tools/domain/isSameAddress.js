import { splitSearchWords } from './searchText';

const STREET_WORD_ABBREVIATIONS = new Map([
  ['street', 'st'],
  ['avenue', 'ave'],
  ['avenida', 'ave'],
  ['av', 'ave'],
  ['boulevard', 'blvd'],
  ['bd', 'blvd'],
  ['road', 'rd'],
  ['drive', 'dr'],
  ['lane', 'ln'],
  ['court', 'ct'],
  ['place', 'pl'],
  ['north', 'n'],
  ['south', 's'],
  ['east', 'e'],
  ['west', 'w'],
]);

const normalizeAddress = (address) =>
  splitSearchWords(address)
    .map((word) => STREET_WORD_ABBREVIATIONS.get(word) ?? word)
    .join(' ');

/** Compares without case, accents, punctuation or the usual street abbreviations. */
export const isSameAddress = (first, second) =>
  normalizeAddress(first) !== '' && normalizeAddress(first) === normalizeAddress(second);
