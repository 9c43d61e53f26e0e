import {
  buildExcerpt,
  listMatchedDetails,
  splitMatches,
} from '../../../tools/domain/searchMatches';
import { parseSearchTerms } from '../../../tools/domain/searchText';

const capture = {
  caption: 'Leak at the vent',
  tags: ['Leak', 'Hail'],
  voiceCaptions: [{ text: 'soft decking' }],
  area: '',
  stage: 'after',
};
const project = { name: 'Re-roof', address: '12 Oak St', customerPhone: '(312) 555-0142' };

it('marks matching words as they are written, without their punctuation', () => {
  const segments = splitMatches('(Façade), fissures.', parseSearchTerms('facade fissure'));

  expect(segments.filter(({ isMatch }) => isMatch).map(({ text }) => text)).toEqual([
    'Façade',
    'fissures',
  ]);
});

it.each([
  ['gutter', 'The gutter on the north side has pulled away from the fascia'],
  ['fascia', '…side has pulled away from the fascia'],
])('keeps the match for %s in view', (search, expectedExcerpt) => {
  const text = 'The gutter on the north side\nhas pulled away from the fascia';

  expect(buildExcerpt(text, parseSearchTerms(search))).toBe(expectedExcerpt);
});

it.each([
  ['leak oak', []],
  ['hail', [{ field: 'tag', text: 'Hail' }]],
  ['soft deck', [{ field: 'voiceCaption', text: 'soft decking' }]],
  ['después', [{ field: 'stage', text: 'after' }]],
  ['3125550142', [{ field: 'customerPhone', text: '(312) 555-0142' }]],
])('explains the match for %s', (search, expectedDetails) => {
  const terms = parseSearchTerms(search);

  expect(listMatchedDetails({ capture, project, terms })).toEqual(expectedDetails);
});
