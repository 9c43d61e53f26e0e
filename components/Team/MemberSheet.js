import { useState } from 'react';

import { changeMemberRole, removeMember } from '../../tools/actions/manageTeam';
import { hasPermission } from '../../tools/domain/permissions';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Banner from '../Common/Banner';
import ConfirmSheet from '../Common/ConfirmSheet';
import ErrorBanner from '../Common/ErrorBanner';
import OnlineButton from '../Common/OnlineButton';
import Sheet from '../Common/Sheet';
import { useAsyncAction } from '../Common/useAsyncAction';
import RolePicker from './RolePicker';
import { summarizeUnsentCaptures } from './unsentSummary';

const ROLES = ['admin', 'member', 'viewer'];

const MemberSheet = ({ member, onClose }) => {
  const { userId, displayName: name } = member;
  const session = useSession();
  const { t } = useTranslation();
  const [role, setRole] = useState(member.role);
  const [isRemoving, setIsRemoving] = useState(false);
  const isCurrentUser = userId === session.userId;

  const roleChange = useAsyncAction(
    async () => {
      await changeMemberRole(session, { userId, role });
      onClose();
    },
    { hasErrorToast: false },
  );

  const unsent = summarizeUnsentCaptures(member);
  const unsentWarning = unsent && (
    <Banner icon="time-outline" message={t('team.member.unsent', { count: unsent.count })} />
  );

  return (
    <>
      <Sheet
        isVisible={!isRemoving}
        title={name}
        subtitle={member.email}
        onClose={onClose}
        footer={
          <>
            <ErrorBanner error={roleChange.error} />
            <OnlineButton
              label={t('team.member.changeRole')}
              isDisabled={role === member.role}
              isLoading={roleChange.isPending}
              onPress={roleChange.runAction}
            />
            {!isCurrentUser && (
              <OnlineButton
                variant="danger"
                label={t('team.member.remove')}
                onPress={() => setIsRemoving(true)}
              />
            )}
          </>
        }
      >
        <RolePicker roles={ROLES} value={role} onChange={setRole} />
        {isCurrentUser && role !== member.role && !roleChange.error && (
          <Banner message={t('team.member.selfDemotion')} />
        )}
        {role !== member.role && !hasPermission(role, 'capture') && unsentWarning}
      </Sheet>
      <ConfirmSheet
        isVisible={isRemoving}
        title={t('team.member.removeTitle', { name })}
        message={t('team.member.removeMessage')}
        confirmLabel={t('common.remove')}
        needsNetwork
        onConfirm={() => removeMember(session, { userId })}
        onClose={onClose}
      >
        {unsentWarning}
      </ConfirmSheet>
    </>
  );
};

export default MemberSheet;
