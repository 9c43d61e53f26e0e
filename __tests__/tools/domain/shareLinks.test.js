import { getExpiryTime, summarizeLinkDraft } from '../../../tools/domain/shareLinks';

const CAPTURES = [
  { id: 'uploaded' },
  { id: 'unselected' },
  { id: 'unsent', isUnsent: true },
  { id: 'internal', isInternal: true, isUnsent: true },
];

describe('getExpiryTime', () => {
  it("returns the last second of the day in the phone's time zone", () => {
    expect(new Date(getExpiryTime('2027-01-15'))).toEqual(new Date(2027, 0, 15, 23, 59, 59));
  });
});

describe('summarizeLinkDraft', () => {
  it('drops unsent and team-only captures from a selection', () => {
    const scope = { all: false, captureIds: ['uploaded', 'unsent', 'internal'] };

    expect(summarizeLinkDraft(CAPTURES, scope).captureIds).toEqual(['uploaded']);
  });

  it('counts each excluded capture under one reason', () => {
    const { excludedCounts } = summarizeLinkDraft(CAPTURES, { all: true, captureIds: [] });

    expect(excludedCounts).toEqual({ internal: 1, pending: 1 });
  });

  it('ignores an earlier selection when the whole project is shared', () => {
    const summary = summarizeLinkDraft(CAPTURES, { all: true, captureIds: ['uploaded'] });

    expect(summary).toMatchObject({ captureIds: [], captureCount: 2 });
  });
});
