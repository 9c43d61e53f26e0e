const COMBINING_MARKS = /\p{M}/gu;
const WORDS = /[\p{L}\p{N}]+/gu;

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
  capture: (capture) => [capture.caption, capture.area, capture.stage, ...(capture.tags ?? [])],
  checklist: (checklist) => checklist.items.map((item) => item.scanValue),
};

/** Splits text into lower-case words without accents or punctuation. */
export const splitSearchWords = (text) =>
  text.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase().match(WORDS) ?? [];

/** Each word follows a space, so that the LIKE pattern '% word%' matches a word prefix. */
export const buildSearchText = (entityType, entity) => {
  const values = SEARCHED_VALUES_BY_ENTITY_TYPE[entityType]?.(entity) ?? [];
  return ['', ...splitSearchWords(values.join(' '))].join(' ');
};
