import { canDeleteRecord } from '../../tools/domain/permissions';
import { useRole } from '../../tools/hooks/usePermission';
import { useSession } from '../../tools/hooks/useSession';

/** A comment or voice caption follows the rule for captures: its author or an admin. */
export const useCanDelete = (record) => {
  const { userId } = useSession();
  return canDeleteRecord({ role: useRole(), userId }, record);
};
