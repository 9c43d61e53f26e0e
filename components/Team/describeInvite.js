export const describeInvite = ({ role, expiresAt, isExpired, usedCount }, { t, formatDate }) =>
  [
    t(`team.roles.${role}`),
    isExpired
      ? t('team.invite.expired')
      : t('team.invite.expires', { date: formatDate(expiresAt) }),
    usedCount > 0 && t('team.invite.usedCount', { count: usedCount }),
  ]
    .filter(Boolean)
    .join(' · ');
