import { groupActivities } from '../../../tools/domain/groupActivities';

const NEWEST = {
  type: 'capture_added',
  actorId: 'ada',
  refId: 'b',
  at: '2027-01-08T10:00:00Z',
  details: {},
};
const EARLIER = { ...NEWEST, refId: 'a', at: '2027-01-08T09:55:00Z' };

it('groups one person’s run of photos', () => {
  expect(groupActivities([NEWEST, EARLIER])).toMatchObject([{ captureIds: ['b', 'a'] }]);
});

it.each([
  ['another person', { actorId: 'marc' }],
  ['another type', { type: 'caption_added' }],
  ['a gap of an hour', { at: '2027-01-08T09:00:00Z' }],
])('starts a new entry for %s', (description, fields) => {
  expect(groupActivities([NEWEST, { ...EARLIER, ...fields }])).toHaveLength(2);
});
