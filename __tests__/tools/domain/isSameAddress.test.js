import { isSameAddress } from '../../../tools/domain/isSameAddress';

it.each([
  ['12 Oak St', ' 12 oak  STREET. ', true],
  ['8 rue de l’Église', "8 Rue de l'eglise", true],
  ['12 Oak St', '112 Oak St', false],
  ['12 Oak St', '12 Oak St, Unit 4', false],
  ['', '', false],
])('compares "%s" and "%s" as %s', (first, second, expected) => {
  expect(isSameAddress(first, second)).toBe(expected);
});
