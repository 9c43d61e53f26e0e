import { useNavigation } from '@react-navigation/native';

import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
import CardList from '../Common/CardList';
import EmptyState from '../Common/EmptyState';
import ErrorBanner from '../Common/ErrorBanner';
import OnlineButton from '../Common/OnlineButton';
import QueryFallback from '../Common/QueryFallback';
import SkeletonList from '../Common/SkeletonList';
import LinkCard from './LinkCard';
import { useLinks } from './useLinks';

const LinksTab = ({ projectId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canShare = usePermission('share');
  const { isOnline } = useConnectivity();
  const { data: links, error, refetch, hasNextPage, fetchNextPage } = useLinks(projectId);

  const openEditor = (linkId) => navigation.navigate('ShareLink', { projectId, linkId });

  const emptyContent = links ? (
    <EmptyState
      icon="link-outline"
      title={t('sharing.empty.title')}
      message={t(canShare ? 'sharing.empty.message' : 'sharing.viewerNotice')}
    />
  ) : (
    <QueryFallback
      area="sharing"
      error={error}
      onRetry={refetch}
      skeleton={<SkeletonList rowCount={3} hasThumbnail />}
    />
  );

  return (
    <CardList
      data={links}
      renderCard={(link) => <LinkCard link={link} onPress={() => openEditor(link.id)} />}
      onEndReached={() => hasNextPage && fetchNextPage()}
      ListHeaderComponent={
        links && isOnline && error && <ErrorBanner error={error} onRetry={refetch} />
      }
      ListEmptyComponent={emptyContent}
      footer={
        canShare && (
          <OnlineButton label={t('sharing.newLink')} icon="add" onPress={() => openEditor()} />
        )
      }
    />
  );
};

export default LinksTab;
