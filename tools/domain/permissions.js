const EDITOR_ROLES = ['admin', 'member'];

const ROLES_BY_PERMISSION = new Map([
  ['capture', EDITOR_ROLES],
  ['edit', EDITOR_ROLES],
  ['share', EDITOR_ROLES],
  ['report', EDITOR_ROLES],
  ['export', [...EDITOR_ROLES, 'viewer']],
  ['deleteAnyCapture', ['admin']],
  ['deleteProject', ['admin']],
  ['mergeProjects', ['admin']],
  ['manageTeam', ['admin']],
]);

/** An unknown role or permission is denied. */
export const hasPermission = (role, permission) =>
  ROLES_BY_PERMISSION.get(permission)?.includes(role) ?? false;

export const canDeleteCapture = ({ role, userId }, capture) =>
  hasPermission(role, capture.authorId === userId ? 'edit' : 'deleteAnyCapture');

/** Project files follow the rule of captures: their author or an admin. */
export const canDeleteAttachment = canDeleteCapture;
