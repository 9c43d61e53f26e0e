import { differenceInDays } from 'date-fns/differenceInDays';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { TRASH_RETENTION_DAYS } from '../../constants/trash';
import { useServices } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import IconButton from '../Common/IconButton';
import ListRow from '../Common/ListRow';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useToast } from '../Common/useToast';
import CaptureImage from '../Grid/CaptureImage';

const TrashRow = ({ capture, icon, title, detail, deletedAt, onRestore }) => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const showToast = useToast();
  const { runAction: restoreItem, isPending } = useAsyncAction(async () => {
    await onRestore();
    showToast({ tone: 'success', message: t('trash.restored') });
  });
  const remainingDays = Math.max(
    1,
    TRASH_RETENTION_DAYS - differenceInDays(clock.getNowMs(), deletedAt),
  );

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<CaptureImage capture={capture} icon={icon} style={styles.thumbnail} />}
        title={title}
        isStrong
        subtitle={detail}
        isLoading={isPending}
        trailing={
          <IconButton
            icon="arrow-undo-outline"
            variant="outline"
            label={t('trash.restoreItem', { name: title })}
            onPress={restoreItem}
          />
        }
        style={styles.row}
      >
        <AppText variant="detail">{t('trash.daysLeft', { count: remainingDays })}</AppText>
      </ListRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
  row: { paddingHorizontal: spacing.md },
  thumbnail: { width: 56, height: 56, borderRadius: radius.sm },
});

export default TrashRow;
