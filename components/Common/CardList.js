import { FlatList, StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import Footer from './Footer';
import SlidingRow from './SlidingRow';
import { useBottomInset } from './useBottomInset';

/** A project tab's cards above a pinned `footer`. Other props go to the list. */
const CardList = ({ renderCard, footer, ...listProps }) => {
  const bottomInset = useBottomInset();

  return (
    <View style={styles.container}>
      <FlatList
        renderItem={({ item, index }) => (
          <SlidingRow id={item.id} index={index}>
            {renderCard(item)}
          </SlidingRow>
        )}
        contentContainerStyle={[styles.list, !footer && { paddingBottom: GUTTER + bottomInset }]}
        {...listProps}
      />
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  list: { flexGrow: 1, gap: spacing.md, padding: GUTTER },
});

export default CardList;
