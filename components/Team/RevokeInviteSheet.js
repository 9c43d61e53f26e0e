import { useTranslation } from '../../tools/hooks/useTranslation';
import ConfirmSheet from '../Common/ConfirmSheet';
import { useInviteActions } from './useInvites';

const RevokeInviteSheet = ({ invite, onClose }) => {
  const { t } = useTranslation();
  const { revokeInvite } = useInviteActions();

  return (
    <ConfirmSheet
      isVisible
      title={t('team.invite.revokeTitle')}
      message={t('team.invite.revokeMessage')}
      confirmLabel={t('team.invite.revokeConfirm')}
      needsNetwork
      onConfirm={() => revokeInvite(invite.id)}
      onClose={onClose}
    />
  );
};

export default RevokeInviteSheet;
