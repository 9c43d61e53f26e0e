import { canDeleteRecord, hasPermission } from '../../../tools/domain/permissions';

it.each([
  ['viewer', 'export', true],
  ['viewer', 'capture', false],
  ['member', 'edit', true],
  ['member', 'deleteProject', false],
  ['admin', 'manageTeam', true],
  ['admin', 'unknownPermission', false],
  [null, 'export', false],
])('for role %s, %s is %s', (role, permission, expected) => {
  expect(hasPermission(role, permission)).toBe(expected);
});

it.each([
  ['member', 'author', true],
  ['member', 'teammate', false],
  ['admin', 'teammate', true],
  ['viewer', 'author', false],
])('for a %s who is the %s, deleting a capture is %s', (role, userId, expected) => {
  expect(canDeleteRecord({ role, userId }, { authorId: 'author' })).toBe(expected);
});
