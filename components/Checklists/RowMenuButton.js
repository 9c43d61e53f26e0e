import { StyleSheet } from 'react-native';

import { useTranslation } from '../../tools/hooks/useTranslation';
import IconButton from '../Common/IconButton';

const RowMenuButton = ({ title, onPress }) => {
  const { t } = useTranslation();

  return (
    <IconButton
      icon="ellipsis-horizontal"
      size={20}
      color="muted"
      label={t('checklists.optionsFor', { title })}
      onPress={onPress}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: { height: 'auto' },
});

export default RowMenuButton;
