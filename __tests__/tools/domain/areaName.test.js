import { resolveAreaName } from '../../../tools/domain/areaName';

it.each(['facade nord', ' FAÇADE  NORD ', 'Façade-nord'])(
  'matches %p to the known area',
  (text) => {
    expect(resolveAreaName(text, ['Cuisine', 'Façade nord'])).toBe('Façade nord');
  },
);

it('tidies the spaces of a new area', () => {
  expect(resolveAreaName('  North   slope ', ['Kitchen'])).toBe('North slope');
});
