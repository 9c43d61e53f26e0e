import { useState } from 'react';

import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ActionSheet from '../Common/ActionSheet';
import Card from '../Common/Card';
import ErrorBanner from '../Common/ErrorBanner';
import ListRow from '../Common/ListRow';
import SectionLabel from '../Common/SectionLabel';
import SkeletonList from '../Common/SkeletonList';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useToast } from '../Common/useToast';
import { describeInvite } from './describeInvite';
import RevokeInviteSheet from './RevokeInviteSheet';
import { useInviteActions, useInvites } from './useInvites';

const InviteList = ({ onSelect }) => {
  const translator = useTranslation();
  const { t } = translator;
  const { isOnline } = useConnectivity();
  const { data: invites, error, refetch } = useInvites();

  if (!isOnline) {
    return (
      <Card>
        <ListRow icon="cloud-offline-outline" title={t('common.connectToUse')} isDisabled />
      </Card>
    );
  }
  if (error) return <ErrorBanner error={error} onRetry={refetch} />;
  if (!invites) return <SkeletonList rowCount={1} />;
  return (
    <Card hasDividers>
      {invites.length === 0 && (
        <ListRow icon="mail-open-outline" title={t('team.invite.none')} isDisabled />
      )}
      {invites.map((invite) => (
        <ListRow
          key={invite.id}
          icon={invite.kind === 'link' ? 'qr-code-outline' : 'mail-outline'}
          title={invite.email ?? t('team.joinLink')}
          subtitle={describeInvite(invite, translator)}
          onPress={() => onSelect(invite)}
        />
      ))}
    </Card>
  );
};

const InviteSection = ({ onOpenLink }) => {
  const translator = useTranslation();
  const { t } = translator;
  const showToast = useToast();
  const { resendInvite } = useInviteActions();
  const [menuInvite, setMenuInvite] = useState(null);
  const [inviteToRevoke, setInviteToRevoke] = useState(null);

  const { runAction: runResend } = useAsyncAction(
    async (invite) => {
      await resendInvite(invite.id);
      showToast({ tone: 'success', message: t('team.invite.sent', { email: invite.email }) });
    },
    { errorArea: 'team' },
  );

  const selectInvite = (invite) => {
    if (invite.kind === 'link' && !invite.isExpired) onOpenLink(invite);
    else setMenuInvite(invite);
  };

  return (
    <>
      <SectionLabel label={t('team.invite.section')} />
      <InviteList onSelect={selectInvite} />
      <ActionSheet
        isVisible={menuInvite !== null}
        title={menuInvite?.email ?? t('team.joinLink')}
        subtitle={menuInvite && describeInvite(menuInvite, translator)}
        onClose={() => setMenuInvite(null)}
        actions={[
          menuInvite?.kind === 'email' && {
            label: t('team.invite.resend'),
            icon: 'paper-plane-outline',
            needsNetwork: true,
            onPress: () => runResend(menuInvite),
          },
          {
            label: t('team.invite.revoke'),
            icon: 'close-circle-outline',
            isDanger: true,
            needsNetwork: true,
            onPress: () => setInviteToRevoke(menuInvite),
          },
        ]}
      />
      {inviteToRevoke && (
        <RevokeInviteSheet invite={inviteToRevoke} onClose={() => setInviteToRevoke(null)} />
      )}
    </>
  );
};

export default InviteSection;
