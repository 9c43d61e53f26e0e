import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import { listTags } from '../../tools/database/tags';
import { matchesSearch } from '../../tools/domain/searchText';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../tools/hooks/useTranslation';
import CardSegment from '../Common/CardSegment';
import EmptyState from '../Common/EmptyState';
import ErrorState from '../Common/ErrorState';
import FirstPullGate from '../Common/FirstPullGate';
import ListRow from '../Common/ListRow';
import SearchField from '../Common/SearchField';
import SkeletonList from '../Common/SkeletonList';

/** The team's tags in alphabetical order, with a search field. emptyAction goes to EmptyState. */
const TagList = ({ rowTrailing, emptyAction, onPressTag }) => {
  const { t, localeTag } = useTranslation();
  const [search, setSearch] = useState('');
  const { data: tags, error, retry } = useDatabaseQuery(listTags);
  const skeleton = (
    <View style={styles.inset}>
      <SkeletonList rowCount={5} />
    </View>
  );

  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!tags) return skeleton;
  if (tags.length === 0) {
    return (
      <FirstPullGate skeleton={skeleton}>
        <EmptyState
          icon="pricetags-outline"
          title={t('tags.empty.title')}
          message={t('tags.empty.message')}
          {...emptyAction}
        />
      </FirstPullGate>
    );
  }

  const { compare } = new Intl.Collator(localeTag);
  const matchingTags = tags
    .filter(({ name }) => matchesSearch(name, search))
    .sort((first, second) => compare(first.name, second.name));
  const renderTag = ({ item: tag, index }) => (
    <CardSegment isFirst={index === 0} isLast={index === matchingTags.length - 1}>
      <ListRow
        icon="pricetag-outline"
        iconColor="accent"
        title={tag.name}
        trailing={rowTrailing}
        onPress={() => onPressTag(tag)}
        style={styles.row}
      />
    </CardSegment>
  );

  return (
    <>
      <View style={styles.inset}>
        <SearchField value={search} onChangeText={setSearch} placeholder={t('tags.search')} />
      </View>
      <FlatList
        data={matchingTags}
        renderItem={renderTag}
        keyExtractor={({ name }) => name}
        ListEmptyComponent={<EmptyState icon="search-outline" title={t('tags.noMatch')} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.inset}
      />
    </>
  );
};

const styles = StyleSheet.create({
  inset: { paddingHorizontal: GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  row: { flex: 1 },
});

export default TagList;
