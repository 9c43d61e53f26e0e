import { useEffect } from 'react';

import { useRuntime } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { selectMembership } from '../../tools/stores/accountStore';
import { useToast } from '../Common/useToast';

/** Explains why the screens changed when the user's role changes or their membership ends. */
export const useMembershipToasts = () => {
  const { stores } = useRuntime();
  const { t } = useTranslation();
  const showToast = useToast();

  useEffect(
    () =>
      stores.account.subscribe(({ user }, previousAccount) => {
        const previousMembership = selectMembership(previousAccount);
        if (!previousMembership || user?.id !== previousAccount.user.id) return;
        const { teamId, teamName, role } = previousMembership;
        const membership = selectMembership({ user, teamId });
        if (!membership) {
          showToast({ message: t('team.membershipEnded', { teamName }) });
        } else if (membership.role !== role) {
          showToast({
            message: t('team.roleChanged', { role: t(`team.roles.${membership.role}`) }),
          });
        }
      }),
    [showToast, stores, t],
  );
};
