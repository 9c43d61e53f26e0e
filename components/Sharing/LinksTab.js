import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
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

  return (
    <View style={styles.container}>
      {links ? (
        <FlatList
          data={links}
          renderItem={({ item }) => <LinkCard link={item} onPress={() => openEditor(item.id)} />}
          onEndReached={() => hasNextPage && fetchNextPage()}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            isOnline && error ? <ErrorBanner error={error} onRetry={refetch} /> : null
          }
          ListEmptyComponent={
            <EmptyState
              icon="link-outline"
              title={t('sharing.empty.title')}
              message={t(canShare ? 'sharing.empty.message' : 'sharing.viewerNotice')}
            />
          }
        />
      ) : (
        <View style={styles.fallback}>
          <QueryFallback
            area="sharing"
            error={error}
            onRetry={refetch}
            skeleton={<SkeletonList rowCount={3} hasThumbnail />}
          />
        </View>
      )}
      {canShare && (
        <View style={styles.footer}>
          <OnlineButton label={t('sharing.newLink')} icon="add" onPress={() => openEditor()} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  fallback: { flex: 1, overflow: 'hidden', padding: GUTTER },
  list: { flexGrow: 1, gap: spacing.md, padding: GUTTER },
  footer: { paddingHorizontal: GUTTER, paddingTop: spacing.md, paddingBottom: spacing.lg },
});

export default LinksTab;
