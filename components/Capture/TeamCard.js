import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import ListRow from '../Common/ListRow';
import SwitchRow from '../Common/SwitchRow';
import { useCaptureUpdate } from './useCaptureUpdate';

/** What stays inside the team: the latest comment, and the team-only switch. */
const TeamCard = ({ capture, onOpenComments }) => {
  const canEdit = usePermission('edit');
  const { t } = useTranslation();
  const updateFields = useCaptureUpdate(capture.id);
  const latestComment = capture.comments.at(-1);

  if (!canEdit && !latestComment) return null;
  return (
    <Card hasDividers>
      {latestComment && (
        <ListRow
          icon="chatbubble-outline"
          title={t('capture.comments.count', { count: capture.comments.length })}
          onPress={onOpenComments}
        >
          <AppText variant="detail" numberOfLines={2}>
            {`${latestComment.authorName ?? t('common.formerMember')} · ${latestComment.text}`}
          </AppText>
        </ListRow>
      )}
      {canEdit && (
        <SwitchRow
          icon="lock-closed-outline"
          title={t('camera.teamOnly')}
          subtitle={t('capture.teamOnlyHint')}
          value={capture.isInternal}
          onValueChange={(isInternal) => updateFields({ isInternal })}
        />
      )}
    </Card>
  );
};

export default TeamCard;
