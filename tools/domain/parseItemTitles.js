const INVISIBLE_CHARACTERS = /[\u200b\ufeff]/g;
const LINE_BREAK = /[\n\v\f\r\u0085\u2028\u2029]/;
// A spreadsheet quotes a cell that holds a line break or a quotation mark.
const QUOTED_CELL = /(^|\t)"((?:[^"]|"")*)"(?=\t|$)/gm;
const CELL_SEPARATOR = ' · ';
const ROW_NUMBER_CELL = /^\d{1,3}$/;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

// In the order in which they can follow each other, as in "- [ ] 1. Ridge".
const LIST_MARKERS = [
  // Word's bullets are in the private use area.
  /^[•◦▪▫■□●○◆‣⁃·➢►→☐☑☒✅✓✔\uf000-\uf0ff]\ufe0f?\s*/,
  // Directly before a digit, these are signs: "-5 °C reading".
  /^[-–—*+](?!\d)\s*/,
  /^o\t/,
  /^\[[ xX]?\]\s*/,
  // "1.", "1)", "(1)", "1.2." and "1.-", but not the number in "1.5 ton unit".
  /^\(?\d{1,3}(?:\.\d+)*(?:\.-|[.)](?!\d)|\s[-–]\s(?!\d))\s*/,
  // An upper-case letter with a period is an abbreviation: "N. slope".
  /^(?:\(?[A-Za-z]\)|[a-z]\.)\s+/,
];

const collapseSpaces = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

const unquoteCells = (text) =>
  text.replace(
    QUOTED_CELL,
    (_, prefix, cell) => prefix + collapseSpaces(cell).replaceAll('""', '"'),
  );

const parseLine = (line) => {
  const text = LIST_MARKERS.reduce((rest, marker) => rest.replace(marker, ''), line.trim());
  const cells = text.split('\t').map(collapseSpaces).filter(Boolean);
  const hasRowNumber = cells.length > 1 && ROW_NUMBER_CELL.test(cells[0]);
  return cells.slice(hasRowNumber ? 1 : 0).join(CELL_SEPARATOR);
};

/** Returns one title for each line of `text`, as typed or pasted from a note or a spreadsheet. */
export const parseItemTitles = (text) =>
  unquoteCells(text.normalize('NFC').replace(INVISIBLE_CHARACTERS, ''))
    .split(LINE_BREAK)
    .map(parseLine)
    .filter((title) => WORD_CHARACTER.test(title));
