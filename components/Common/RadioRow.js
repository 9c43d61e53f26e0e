import Icon from './Icon';
import ListRow from './ListRow';

const RadioRow = ({ isSelected, ...rowProps }) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    isStrong={isSelected}
    trailing={
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accent' : 'inactive'}
      />
    }
    {...rowProps}
  />
);

export default RadioRow;
