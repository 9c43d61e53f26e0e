import { useCallback, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import { followProject } from '../../tools/actions/editProjects';
import { MAX_SEARCH_LENGTH } from '../../tools/domain/searchText';
import { usePermission } from '../../tools/hooks/usePermission';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import ErrorState from '../Common/ErrorState';
import OfflineBanner from '../Common/OfflineBanner';
import Screen from '../Common/Screen';
import SearchField from '../Common/SearchField';
import Spinner from '../Common/Spinner';
import { usePullToRefresh } from '../Common/usePullToRefresh';
import CaptureGrid from '../Grid/CaptureGrid';
import GridSkeleton from '../Grid/GridSkeleton';
import SelectionBar from '../Selection/SelectionBar';
import { useCaptureSelection } from '../Selection/useCaptureSelection';
import LibraryEmptyState from './LibraryEmptyState';
import LibraryFilters from './LibraryFilters';
import SearchResults from './SearchResults';
import { useLibrary } from './useLibrary';
import { useLibraryCriteria } from './useLibraryCriteria';

const LibraryScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const session = useSession();
  const canEdit = usePermission('edit');
  const selection = useCaptureSelection();
  const refreshProps = usePullToRefresh();
  const { text, setText, search, filters, setFilter, clearCriteria } = useLibraryCriteria(
    route.params?.tag,
  );
  const library = useLibrary(search, filters);
  const { captures } = library;
  const canStartSelecting = canEdit && captures.length > 0 && !selection.isSelecting;

  // The selection bar replaces the tab bar.
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: selection.isSelecting ? 'none' : 'flex' } });
  }, [navigation, selection.isSelecting]);

  const openCapture = useCallback(
    ({ id: captureId, projectId }) => {
      Keyboard.dismiss();
      navigation.navigate('Capture', { captureId, captureIds: captures.map(({ id }) => id) });
      followProject(session, { projectId });
    },
    [captures, navigation, session],
  );

  const renderContent = () => {
    if (library.error) return <ErrorState error={library.error} onRetry={library.retry} />;
    if (library.isLoading) return <GridSkeleton />;
    if (captures.length === 0) {
      const hasCriteria = Boolean(search) || Object.values(filters).some(Boolean);
      return (
        <LibraryEmptyState
          hasCriteria={hasCriteria}
          isLocal={library.isLocal}
          onClear={clearCriteria}
        />
      );
    }
    const CaptureList = search ? SearchResults : CaptureGrid;
    return (
      <CaptureList
        // New criteria start at the top of the list.
        key={JSON.stringify([search, filters])}
        {...(search && { search })}
        captures={captures}
        selectedIds={selection.selectedIds}
        onPressCapture={selection.isSelecting ? selection.toggleCapture : openCapture}
        onLongPressCapture={canEdit ? selection.toggleCapture : undefined}
        onEndReached={library.loadNextPage}
        onEndReachedThreshold={1}
        ListFooterComponent={
          <View style={styles.footer}>{library.isLoadingNextPage && <Spinner />}</View>
        }
        {...refreshProps}
      />
    );
  };

  return (
    <Screen
      title={t('navigation.library')}
      isLargeTitle
      isFullWidth
      banner={<OfflineBanner message={t('library.offline')} />}
      actions={
        <>
          {library.isSearching && <Spinner style={styles.spinner} />}
          {canStartSelecting && (
            <Button
              variant="text"
              label={t('selection.select')}
              onPress={selection.startSelecting}
            />
          )}
        </>
      }
    >
      <View style={styles.inset}>
        <SearchField
          value={text}
          onChangeText={setText}
          maxLength={MAX_SEARCH_LENGTH}
          placeholder={t('library.search')}
        />
      </View>
      <LibraryFilters filters={filters} onChange={setFilter} />
      {library.serverError && (
        <View style={styles.inset}>
          <Banner
            message={library.isLocal ? t('library.searchFailed') : t('library.refreshFailed')}
            actionLabel={t('common.retry')}
            onAction={() => library.retryServer()}
          />
        </View>
      )}
      {renderContent()}
      {selection.isSelecting && <SelectionBar selection={selection} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  inset: { paddingHorizontal: GUTTER, paddingVertical: spacing.xs },
  spinner: { marginRight: spacing.md },
  footer: { alignItems: 'center', padding: spacing.lg },
});

export default LibraryScreen;
