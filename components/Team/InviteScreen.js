import { useQuery } from '@tanstack/react-query';

import { isRefusalError } from '../../tools/api/errors';
import { fetchInvitePreview } from '../../tools/api/invites';
import { parseJoinToken } from '../../tools/domain/accountInput';
import { useSession } from '../../tools/hooks/useSession';
import { useAccount } from '../../tools/hooks/useStores';
import { useTranslation } from '../../tools/hooks/useTranslation';
import StepScreen from '../Auth/StepScreen';
import EmptyState from '../Common/EmptyState';
import ErrorBanner from '../Common/ErrorBanner';
import OnlineButton from '../Common/OnlineButton';
import QueryFallback from '../Common/QueryFallback';
import InviteSkeleton from './InviteSkeleton';
import InviteSummary from './InviteSummary';
import { useJoinTeam } from './useJoinTeam';

/** The invite of a deep link. Joining changes where photos go, so it takes a tap. */
const InviteScreen = ({ navigation, route }) => {
  const token = parseJoinToken(route.params.joinLink);
  const { client } = useSession();
  const { t, getErrorMessage } = useTranslation();
  const email = useAccount((account) => account.user?.email);
  const joining = useJoinTeam();
  const {
    data: invite,
    error,
    refetch,
  } = useQuery({
    queryKey: ['invitePreview', token],
    queryFn: () => fetchInvitePreview(client, { token }),
  });
  const isRefused = isRefusalError(error);

  const renderContent = () => {
    if (isRefused) {
      return (
        <EmptyState
          icon="unlink-outline"
          iconColor="warning"
          title={t('team.received.refused')}
          message={getErrorMessage(error, 'team.join')}
          actionLabel={t('common.continue')}
          onAction={() => navigation.goBack()}
        />
      );
    }
    if (invite) return <InviteSummary invite={invite} />;
    return (
      <QueryFallback
        area="team.received"
        error={error}
        onRetry={refetch}
        skeleton={<InviteSkeleton />}
      />
    );
  };

  const footer = invite && !isRefused && (
    <>
      <ErrorBanner error={joining.error} area="team.join" />
      <OnlineButton
        label={t('team.join.submit')}
        isLoading={joining.isPending}
        onPress={() => joining.runAction(token)}
      />
    </>
  );

  return (
    <StepScreen title={t('team.received.title')} subtitle={email} footer={footer}>
      {renderContent()}
    </StepScreen>
  );
};

export default InviteScreen;
