import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER, TOUCH_TARGET, spacing } from '../../constants/theme';
import Divider from './Divider';
import ListRow from './ListRow';
import Sheet from './Sheet';
import { useIsShortWindow } from './useIsShortWindow';

/**
 * A menu. Falsy entries of `actions` are skipped, so an entry can be `canEdit && {...}`. An entry
 * with `startsGroup` has a divider above it.
 */
const ActionSheet = ({ actions, onClose, ...sheetProps }) => {
  const isCompact = useIsShortWindow();

  return (
    <Sheet isPadded={false} onClose={onClose} {...sheetProps}>
      {actions.filter(Boolean).map(({ label, startsGroup, onPress, ...rowProps }) => (
        <Fragment key={label}>
          {startsGroup && <Divider style={styles.divider} />}
          <ListRow
            title={label}
            iconColor="body"
            hasChevron={false}
            onPress={() => {
              onClose();
              onPress();
            }}
            style={isCompact && styles.compactRow}
            {...rowProps}
          />
        </Fragment>
      ))}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  divider: { marginHorizontal: GUTTER, marginVertical: spacing.xs },
  compactRow: { minHeight: TOUCH_TARGET },
});

export default ActionSheet;
