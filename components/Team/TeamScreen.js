import { useState } from 'react';

import { getTeam, listMembers } from '../../tools/database/teams';
import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { usePermission } from '../../tools/hooks/usePermission';
import { useSession } from '../../tools/hooks/useSession';
import { useSyncState } from '../../tools/hooks/useStores';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ErrorState from '../Common/ErrorState';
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

/** Stands in for the content until the first pull has stored the team. */
const TeamFallback = ({ query }) => {
  const { sync } = useSession();
  const { isOnline } = useConnectivity();
  const pullError = useSyncState((state) => state.pullError);
  const error = query.error ?? (isOnline ? pullError : { code: 'unreachable' });

  if (query.isLoading || !error) return <SkeletonList hasThumbnail />;
  return <ErrorState error={error} onRetry={query.error ? query.retry : sync.pullChanges} />;
};

const TeamScreen = () => {
  const { t } = useTranslation();
  const canManageTeam = usePermission('manageTeam');
  const query = useDatabaseQuery(getTeamWithMembers);
  const [isInviting, setIsInviting] = useState(false);
  const [visibleLink, setVisibleLink] = useState(null);
  const { team, members } = query.data ?? {};

  return (
    <Screen
      title={t('team.title')}
      subtitle={team?.name}
      isScrollable
      banner={<OfflineBanner message={t('team.offline')} />}
      footer={
        canManageTeam && (
          <OnlineButton
            icon="person-add"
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
