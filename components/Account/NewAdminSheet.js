import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { fetchMembers, patchMember } from '../../tools/api/members';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Avatar from '../Common/Avatar';
import Card from '../Common/Card';
import ErrorBanner from '../Common/ErrorBanner';
import OnlineButton from '../Common/OnlineButton';
import RadioRow from '../Common/RadioRow';
import Sheet from '../Common/Sheet';
import SkeletonList from '../Common/SkeletonList';
import { useAsyncAction } from '../Common/useAsyncAction';

/** The members come from the server, because `team` need not be the one that the phone follows. */
const NewAdminSheet = ({ team, onPromoted, onClose }) => {
  const { createClient, userId } = useSession();
  const { t } = useTranslation();
  const [selectedUserId, setSelectedUserId] = useState(null);

  const candidates = useQuery({
    queryKey: ['members', team.id],
    queryFn: () => fetchMembers(createClient(team.id)),
    select: (members) => members.filter((member) => member.userId !== userId),
  });

  const promotion = useAsyncAction(
    async () => {
      await patchMember(createClient(team.id), selectedUserId, { role: 'admin' });
      await onPromoted();
    },
    { hasErrorToast: false },
  );

  return (
    <Sheet
      isVisible
      title={t('account.newAdmin.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={promotion.error} area="account" />
          <OnlineButton
            variant="danger"
            label={t('account.newAdmin.confirm')}
            isDisabled={!selectedUserId}
            isLoading={promotion.isPending}
            onPress={promotion.runAction}
          />
        </>
      }
    >
      <AppText color="body">{t('account.newAdmin.message', { teamName: team.name })}</AppText>
      {candidates.isPending && <SkeletonList rowCount={2} hasThumbnail />}
      <ErrorBanner error={candidates.error} onRetry={candidates.refetch} />
      {candidates.data && (
        <Card role="radiogroup" hasDividers>
          {candidates.data.map((member) => (
            <RadioRow
              key={member.userId}
              leading={<Avatar name={member.displayName} size={40} />}
              title={member.displayName}
              isSelected={member.userId === selectedUserId}
              onPress={() => setSelectedUserId(member.userId)}
            >
              <AppText variant="detail" numberOfLines={1}>
                {`${t(`team.roles.${member.role}`)} · ${member.email}`}
              </AppText>
            </RadioRow>
          ))}
        </Card>
      )}
    </Sheet>
  );
};

export default NewAdminSheet;
