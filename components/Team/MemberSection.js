import { useState } from 'react';

import { usePermission } from '../../tools/hooks/usePermission';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Card from '../Common/Card';
import SectionLabel from '../Common/SectionLabel';
import MemberRow from './MemberRow';
import MemberSheet from './MemberSheet';

const MemberSection = ({ members }) => {
  const { t } = useTranslation();
  const { userId } = useSession();
  const canManageTeam = usePermission('manageTeam');
  const [selectedUserId, setSelectedUserId] = useState(null);
  const selectedMember = members.find((member) => member.userId === selectedUserId);

  return (
    <>
      <SectionLabel label={t('team.peopleCount', { count: members.length })} />
      <Card hasDividers>
        {members.map((member) => (
          <MemberRow
            key={member.userId}
            member={member}
            isCurrentUser={member.userId === userId}
            onPress={canManageTeam ? () => setSelectedUserId(member.userId) : undefined}
          />
        ))}
      </Card>
      {selectedMember && canManageTeam && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedUserId(null)} />
      )}
    </>
  );
};

export default MemberSection;
