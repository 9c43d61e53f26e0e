import ListRow from './ListRow';
import Sheet from './Sheet';

/** A menu. Falsy entries of `actions` are skipped, so an entry can be `canEdit && {...}`. */
const ActionSheet = ({ actions, onClose, ...sheetProps }) => (
  <Sheet isPadded={false} onClose={onClose} {...sheetProps}>
    {actions.filter(Boolean).map(({ label, onPress, ...rowProps }) => (
      <ListRow
        key={label}
        title={label}
        iconColor="body"
        hasChevron={false}
        onPress={() => {
          onClose();
          onPress();
        }}
        {...rowProps}
      />
    ))}
  </Sheet>
);

export default ActionSheet;
