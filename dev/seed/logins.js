const PASSWORD = 'ladder-and-level';

export const TEAM_NAME = 'Ridgeline Restoration';

export const LOGINS = [
  { role: 'admin', displayName: 'Dana Whitfield', email: 'admin@example.com', password: PASSWORD },
  { role: 'member', displayName: 'Luis Ortega', email: 'member@example.com', password: PASSWORD },
  { role: 'viewer', displayName: 'Priya Nair', email: 'viewer@example.com', password: PASSWORD },
];
