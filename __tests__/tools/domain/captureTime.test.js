import { formatTakenAt, getReceivedSiteTime } from '../../../tools/domain/captureTime';

it.each([
  [0, '2027-01-08T02:00:00.000+00:00'],
  [330, '2027-01-08T07:30:00.000+05:30'],
  [-210, '2027-01-07T22:30:00.000-03:30'],
])('formats a time at an offset of %i minutes', (offsetMinutes, expected) => {
  expect(formatTakenAt(Date.parse('2027-01-08T02:00:00Z'), offsetMinutes)).toBe(expected);
});

it.each([
  ['2027-01-08T09:12:00-03:30', '2027-01-08T11:44:00.000-03:30'],
  ['2027-01-08T09:12:00Z', '2027-01-08T15:14:00.000+00:00'],
])('gives receivedAt in the offset of takenAt %s', (takenAt, expectedTime) => {
  expect(getReceivedSiteTime({ takenAt, receivedAt: '2027-01-08T15:14:00Z' })).toBe(expectedTime);
});
