import { canDeleteCapture } from '../../tools/domain/permissions';
import { useRole } from '../../tools/hooks/usePermission';
import { useSession } from '../../tools/hooks/useSession';

/** A comment or voice caption follows the rule for captures: its author or an admin. */
export const useCanDelete = (record) => {
  const { userId } = useSession();
  return canDeleteCapture({ role: useRole(), userId }, record);
};
