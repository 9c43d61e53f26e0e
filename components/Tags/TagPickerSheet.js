import Sheet from '../Common/Sheet';
import TagList from './TagList';

/** Picks one of the team's tags. It closes itself on a choice. */
const TagPickerSheet = ({ onClose, onSelect, ...sheetProps }) => (
  <Sheet isTall isPadded={false} isScrollable={false} onClose={onClose} {...sheetProps}>
    <TagList
      onPressTag={(tag) => {
        onClose();
        onSelect(tag);
      }}
    />
  </Sheet>
);

export default TagPickerSheet;
