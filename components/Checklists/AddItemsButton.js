import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from '../Common/Button';

const AddItemsButton = ({ onPress }) => {
  const { t } = useTranslation();

  return (
    <Button
      variant="outline"
      icon="add"
      label={t('checklists.itemForm.addTitle')}
      onPress={onPress}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: { marginTop: spacing.md },
});

export default AddItemsButton;
