import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { isItemOpen } from '../../tools/domain/checklistItems';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Card from '../Common/Card';
import ListRow from '../Common/ListRow';
import ChecklistProgress from './ChecklistProgress';

const ChecklistCard = ({ checklist: { id, name, items } }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const nextItem = items.find(isItemOpen);

  return (
    <Card onPress={() => navigation.navigate('Checklist', { checklistId: id })}>
      <ListRow
        title={name}
        subtitle={
          nextItem
            ? t('checklists.nextItem', { title: nextItem.title })
            : t('checklists.itemCount', { count: items.length })
        }
        isStrong
        hasChevron
      />
      {items.length > 0 && (
        <ChecklistProgress items={items} variant="label" style={styles.progress} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

export default ChecklistCard;
