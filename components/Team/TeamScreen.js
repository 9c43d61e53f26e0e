import { useState } from 'react';

import { getTeam, listMembers } from '../../tools/database/teams';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ErrorState from '../Common/ErrorState';
import FirstPullGate from '../Common/FirstPullGate';
import OfflineBanner from '../Common/OfflineBanner';
import OnlineButton from '../Common/OnlineButton';
import Screen from '../Common/Screen';
import SkeletonList from '../Common/SkeletonList';
import CompanySection from './CompanySection';
import InviteSection from './InviteSection';
import JoinLinkSheet from './JoinLinkSheet';
import LeaveTeamButton from './LeaveTeamButton';
import MemberSection from './MemberSection';
import NewInviteSheet from './NewInviteSheet';

const getTeamWithMembers = async (database, params) => ({
  team: await getTeam(database, params),
  members: await listMembers(database, params),
});

const TeamFallback = ({ query }) => {
  const skeleton = <SkeletonList hasThumbnail />;

  if (query.error) return <ErrorState error={query.error} onRetry={query.retry} />;
  return <FirstPullGate skeleton={skeleton}>{skeleton}</FirstPullGate>;
};

const TeamScreen = () => {
  const { t } = useTranslation();
  const canManageTeam = usePermission('manageTeam');
  const query = useDatabaseQuery(getTeamWithMembers);
  const [isInviting, setIsInviting] = useState(false);
  const [visibleLink, setVisibleLink] = useState(null);
  const { team, members } = query.data ?? {};
  const canInvite = canManageTeam && Boolean(team);

  return (
    <Screen
      title={t('team.title')}
      subtitle={team?.name}
      isScrollable
      banner={<OfflineBanner message={t('team.offline')} />}
      footer={
        canInvite && (
          <OnlineButton
            icon="person-add-outline"
            label={t('team.invite.title')}
            onPress={() => setIsInviting(true)}
          />
        )
      }
    >
      {team ? (
        <>
          <MemberSection members={members} />
          {/* The key refetches the invites when someone joins, which may have used one. */}
          {canManageTeam && <InviteSection key={members.length} onOpenLink={setVisibleLink} />}
          <CompanySection team={team} />
          {members.length > 1 && <LeaveTeamButton team={team} />}
        </>
      ) : (
        <TeamFallback query={query} />
      )}
      <NewInviteSheet
        isVisible={isInviting && canManageTeam}
        onLinkCreated={setVisibleLink}
        onClose={() => setIsInviting(false)}
      />
      {visibleLink && canManageTeam && (
        <JoinLinkSheet
          invite={visibleLink}
          teamName={team?.name}
          onClose={() => setVisibleLink(null)}
        />
      )}
    </Screen>
  );
};

export default TeamScreen;
