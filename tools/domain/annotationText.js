const MAX_LINE_LENGTH = 24;

// All sizes are in ems. SVG cannot measure text, and an estimate gives each phone the same box.
const LINE_HEIGHT = 1.25;
const BASELINE_OFFSET = 0.97;
const HORIZONTAL_PADDING = 0.7;
const VERTICAL_PADDING = 0.3;
const DEFAULT_CHARACTER_WIDTH = 0.6;
const CHARACTER_WIDTHS = [
  [/[ijlI.,:;'’!| ]/, 0.29],
  [/[frt()/-]/, 0.4],
  [/[mwMW@%]/, 0.92],
  [/[A-ZÀ-Þ]/, 0.72],
  [/[^ -\u2e7f]/, 1.1],
];

const getCharacterWidth = (character) =>
  CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH;

const estimateLineWidth = (line) =>
  [...line].reduce((width, character) => width + getCharacterWidth(character), 0);

const LINE_PATTERN = new RegExp(
  `\\S.{0,${MAX_LINE_LENGTH - 1}}(?=\\s|$)|\\S{${MAX_LINE_LENGTH}}`,
  'gu',
);

/** Breaks text at spaces, and inside a word only when it is longer than a line. */
export const wrapText = (text) => (text.match(LINE_PATTERN) ?? []).map((line) => line.trimEnd());

/** Returns the box of a text shape, which is centered on its point, and the baseline of each line. */
export const layOutText = ({ points: [[x, y]], text, strokeWidth, fontSize = strokeWidth * 4 }) => {
  const lines = wrapText(text);
  const width = (Math.max(0, ...lines.map(estimateLineWidth)) + 2 * HORIZONTAL_PADDING) * fontSize;
  const height = (lines.length * LINE_HEIGHT + 2 * VERTICAL_PADDING) * fontSize;
  const top = y - height / 2;

  return {
    fontSize,
    box: { x: x - width / 2, y: top, width, height },
    lines: lines.map((line, index) => ({
      text: line,
      x,
      y: top + (VERTICAL_PADDING + index * LINE_HEIGHT + BASELINE_OFFSET) * fontSize,
    })),
  };
};

const LIGHT_BACKGROUND_LUMA = 140;

/** Returns black or white, whichever reads better on a #RRGGBB background. */
export const getTextColor = (backgroundColor) => {
  const [red, green, blue] = backgroundColor.match(/\w\w/g).map((hex) => parseInt(hex, 16));
  const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
  return luma > LIGHT_BACKGROUND_LUMA ? '#000000' : '#FFFFFF';
};
