import { listTeammateUnsentCounts } from '../../tools/database/unsentCounts';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Banner from '../Common/Banner';

/** Says which teammates still have captures of a project on their phones, and since when. */
const UnsentCapturesNotice = ({ projectId, style }) => {
  const { t, formatDateTime } = useTranslation();
  const { userId } = useSession();
  const { data: counts } = useDatabaseQuery(listTeammateUnsentCounts, { projectId, userId });

  if (!counts?.length) return null;
  const lines = counts.map(({ displayName, count, since }) =>
    t('projects.unsentOnPhone', { name: displayName, count, since: formatDateTime(since) }),
  );
  return <Banner icon="phone-portrait-outline" message={lines.join('\n')} style={style} />;
};

export default UnsentCapturesNotice;
