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

/** A capture, comment or project file can be deleted by its author or an admin. */
export const canDeleteRecord = ({ role, userId }, record) =>
  hasPermission(role, record.authorId === userId ? 'edit' : 'deleteAnyCapture');
