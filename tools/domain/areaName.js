import { splitSearchWords } from './searchText';

const getComparisonKey = (name) => splitSearchWords(name).join(' ') || name;

/** Returns the known area that `text` spells, whatever its case, accents or spaces, or a new one. */
export const resolveAreaName = (text, knownAreas) => {
  const name = text.trim().replace(/\s+/g, ' ');
  return knownAreas.find((area) => getComparisonKey(area) === getComparisonKey(name)) ?? name;
};
