import { isChoiceCurrent, suggestProject } from '../../../tools/domain/projectSuggestion';

const buildProject = (id, fields) => ({ id, status: 'active', ...fields });

describe('suggestProject', () => {
  const candidates = {
    chosenProject: null,
    nearbyProjects: [buildProject('nearest'), buildProject('last')],
    lastProject: buildProject('last'),
    recentProject: buildProject('recent'),
    isShooting: false,
  };

  it.each([
    ["the user's choice over all others", { chosenProject: buildProject('chosen') }, 'chosen'],
    ['the nearest project over the last one', {}, 'nearest'],
    ['the last project while shooting near it', { isShooting: true }, 'last'],
    [
      'the nearest project after leaving the last one',
      { isShooting: true, nearbyProjects: [buildProject('nearest')] },
      'nearest',
    ],
    ['the last project when none is nearby', { nearbyProjects: [] }, 'last'],
    [
      'the most recent project without a last one',
      { nearbyProjects: [], lastProject: null },
      'recent',
    ],
    [
      'the most recent project over an archived one',
      { nearbyProjects: [], lastProject: buildProject('last', { status: 'archived' }) },
      'recent',
    ],
  ])('picks %s', (_description, overrides, expectedId) => {
    expect(suggestProject({ ...candidates, ...overrides }).project.id).toBe(expectedId);
  });

  it('returns null without projects', () => {
    expect(suggestProject({ nearbyProjects: [] })).toBeNull();
  });
});

describe('isChoiceCurrent', () => {
  const choice = { day: '2027-01-08', chosenAtMs: 0, position: { lat: 45, lng: 7 } };
  const context = { today: '2027-01-08', nowMs: 3_600_000, position: null };
  const buildFix = (lat, accuracyM = 10) => ({ lat, lng: 7, accuracyM });

  it.each([
    ['holds without a fix', {}, true],
    ['holds 290 m away', { position: buildFix(45.0026) }, true],
    ['ends 310 m away', { position: buildFix(45.0028) }, false],
    ['ignores a fix with an accuracy of 100 m', { position: buildFix(46, 100) }, true],
    ['ends with the day', { today: '2027-01-09' }, false],
  ])('%s', (_description, overrides, expected) => {
    expect(isChoiceCurrent(choice, { ...context, ...overrides })).toBe(expected);
  });

  it.each([
    [10_000, true],
    [3_600_000, false],
  ])('with a first fix %i ms after the choice returns %s', (nowMs, expected) => {
    const unlocatedChoice = { ...choice, position: undefined };

    expect(isChoiceCurrent(unlocatedChoice, { ...context, nowMs, position: buildFix(46) })).toBe(
      expected,
    );
  });
});
