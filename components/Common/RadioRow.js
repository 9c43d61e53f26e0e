import Icon from './Icon';
import ListRow from './ListRow';

/** Pass hasMark={false} in a list that has no current choice. Its rows show a chevron instead. */
const RadioRow = ({ isSelected, hasMark = true, ...rowProps }) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    isStrong={isSelected}
    trailing={
      hasMark && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accent' : 'inactive'}
        />
      )
    }
    {...rowProps}
  />
);

export default RadioRow;
