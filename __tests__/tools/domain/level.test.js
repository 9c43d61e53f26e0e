import { computeLevel } from '../../../tools/domain/level';

const buildGravity = (rollDegrees, sign = 1) => {
  const roll = (rollDegrees * Math.PI) / 180;
  return { x: sign * Math.sin(roll), y: -sign * Math.cos(roll), z: 0 };
};

it.each([0, 1, -1, 89, 91, -90, 180])('is level at %d degrees', (rollDegrees) => {
  expect(computeLevel(buildGravity(rollDegrees)).isLevel).toBe(true);
});

it.each([1.1, -1.1, 45, 88.9])('is not level at %d degrees', (rollDegrees) => {
  expect(computeLevel(buildGravity(rollDegrees)).isLevel).toBe(false);
});

it.each([
  ['iOS', 1],
  ['Android', -1],
])('reads the deviation with the signs of %s', (_platform, sign) => {
  expect(computeLevel(buildGravity(7, sign)).deviationDegrees).toBe(7);
});

it('is flat, and never level, when the phone lies on its back', () => {
  expect(computeLevel({ x: 0, y: -0.05, z: -1 })).toMatchObject({ isFlat: true, isLevel: false });
});
