import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import { getProjectsById } from '../../tools/database/library';
import { parseSearchTerms } from '../../tools/domain/searchText';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useIsTablet } from '../Common/useIsTablet';
import SearchResultCard, { CARD_MARGIN } from './SearchResultCard';

/** Like CaptureGrid, with cards that show what `search` matched. Other props go to the list. */
const SearchResults = ({
  search,
  captures,
  selectedIds,
  onPressCapture,
  onLongPressCapture,
  ...listProps
}) => {
  const columnCount = useIsTablet() ? 3 : 2;
  const terms = useMemo(() => parseSearchTerms(search), [search]);
  const { data: projectsById } = useDatabaseQuery(getProjectsById, {
    projectIds: [...new Set(captures.map(({ projectId }) => projectId))],
  });

  const renderCard = ({ item: capture }) => (
    <SearchResultCard
      capture={capture}
      project={projectsById?.[capture.projectId]}
      terms={terms}
      isSelected={selectedIds?.has(capture.id)}
      onPress={onPressCapture}
      onLongPress={onLongPressCapture}
    />
  );

  return (
    <FlashList
      data={captures}
      numColumns={columnCount}
      renderItem={renderCard}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER - CARD_MARGIN, paddingTop: spacing.sm },
});

export default SearchResults;
