import { useTranslation } from '../../tools/hooks/useTranslation';
import IconButton from './IconButton';
import TextField from './TextField';

const SearchField = ({ value, onChangeText, ...textFieldProps }) => {
  const { t } = useTranslation();

  return (
    <TextField
      icon="search"
      role="searchbox"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      trailing={
        Boolean(value) && (
          <IconButton
            icon="close-circle"
            label={t('common.clearSearch')}
            color="muted"
            size={20}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...textFieldProps}
    />
  );
};

export default SearchField;
