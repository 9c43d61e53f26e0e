import { FlatList, StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import SlidingRow from './SlidingRow';

/** A project tab's cards above a pinned `footer`. Other props go to the list. */
const CardList = ({ renderCard, footer, ...listProps }) => (
  <View style={styles.container}>
    <FlatList
      renderItem={({ item, index }) => (
        <SlidingRow id={item.id} index={index}>
          {renderCard(item)}
        </SlidingRow>
      )}
      contentContainerStyle={styles.list}
      {...listProps}
    />
    {footer && <View style={styles.footer}>{footer}</View>}
  </View>
);

const styles = StyleSheet.create({
  container: { flex: 1 },
  list: { flexGrow: 1, gap: spacing.md, padding: GUTTER },
  footer: { paddingHorizontal: GUTTER, paddingTop: spacing.md, paddingBottom: spacing.lg },
});

export default CardList;
