import { buildGridRows } from '../../../tools/domain/buildGridRows';

const describeRows = (takenAts) => {
  const captures = takenAts.map((takenAt, id) => ({ id, takenAt }));
  return buildGridRows(captures, 3).map((row) => row.captures?.length ?? row.date);
};

it('wraps a day’s captures at the column count', () => {
  expect(describeRows(Array(4).fill('2027-01-08T09:00:00-06:00'))).toEqual(['2027-01-08', 3, 1]);
});

it('groups by the site’s date, not by the UTC date', () => {
  const rows = describeRows(['2027-01-08T07:00:00-06:00', '2027-01-07T22:00:00-06:00']);

  expect(rows).toEqual(['2027-01-08', 1, '2027-01-07', 1]);
});
