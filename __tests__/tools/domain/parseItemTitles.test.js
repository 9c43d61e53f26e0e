import { parseItemTitles } from '../../../tools/domain/parseItemTitles';

it.each([
  ['Windows line ends', 'Ridge\r\nValley\r\n'],
  ['classic Mac line ends', 'Ridge\rValley'],
  ['Unicode line separators', 'Ridge\u2028Valley'],
  ['blank lines and rules', '\nRidge\n \t\n-----\nValley\n\n'],
  ['a byte order mark and no-break spaces', '\ufeffRidge\u00a0\n\u200b Valley'],
  ['bullets', '• Ridge\n  ◦\tValley'],
  ['dashes and asterisks', '-Ridge\n* Valley'],
  ['bullets from Word', '\uf0b7\tRidge\r\no\tValley'],
  ['Markdown tasks', '- [ ] Ridge\n- [x] Valley'],
  ['check marks', '☐ Ridge\n✔\ufe0f Valley'],
  ['numbers', '1. Ridge\n12)Valley'],
  ['outline numbers', '1.1. Ridge\n(2) Valley'],
  ['numbers with dashes', '1.- Ridge\n2 - Valley'],
  ['letters', 'a. Ridge\nB) Valley'],
  ['a column of row numbers', '1\tRidge\t\r\n2\tValley\t\r\n'],
  ['quoted cells', '"Ridge"\r\n"Valley"'],
])('reads a list with %s', (_, text) => {
  expect(parseItemTitles(text)).toEqual(['Ridge', 'Valley']);
});

it.each([
  '200 A panel',
  '2x4 studs',
  '1.5 ton unit',
  '3-tab shingles',
  '10 - 12 ft section',
  '-5 °C reading',
  'N. slope',
  '6" vent',
  '"Before" shot',
  '101',
  '屋根',
])('keeps the title %s as it is', (title) => {
  expect(parseItemTitles(title)).toEqual([title]);
});

it('makes one title of a spreadsheet cell with a line break', () => {
  expect(parseItemTitles('"6"" vent,\nnorth side"\r\nRidge')).toEqual([
    '6" vent, north side',
    'Ridge',
  ]);
});

it('joins the cells of a spreadsheet row', () => {
  expect(parseItemTitles('Kitchen\tUnder the sink')).toEqual(['Kitchen · Under the sink']);
});

it('composes accents', () => {
  expect(parseItemTitles('Fac\u0327ade')).toEqual(['Façade']);
});
