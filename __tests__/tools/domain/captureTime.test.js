import { formatTakenAt } from '../../../tools/domain/captureTime';

it.each([
  [0, '2027-01-08T02:00:00.000+00:00'],
  [330, '2027-01-08T07:30:00.000+05:30'],
  [-210, '2027-01-07T22:30:00.000-03:30'],
])('formats a time at an offset of %i minutes', (offsetMinutes, expected) => {
  expect(formatTakenAt(Date.parse('2027-01-08T02:00:00Z'), offsetMinutes)).toBe(expected);
});
