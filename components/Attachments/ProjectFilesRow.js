import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { spacing, TOUCH_TARGET } from '../../constants/theme';
import { listAttachments } from '../../tools/database/attachments';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import Icon from '../Common/Icon';

/** Leads from a project's photos to its files, when it has any. */
const ProjectFilesRow = ({ projectId, style }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { data: attachments = [] } = useDatabaseQuery(listAttachments, { projectId });

  if (attachments.length === 0) return null;
  return (
    <Card
      onPress={() => navigation.navigate('ProjectFiles', { projectId })}
      style={[styles.row, style]}
    >
      <Icon name="document-attach-outline" color="accent" size={20} />
      <AppText variant="label">{t('attachments.count', { count: attachments.length })}</AppText>
      <AppText variant="detail" numberOfLines={1} style={styles.names}>
        {attachments.map(({ name }) => name).join(', ')}
      </AppText>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  names: { flex: 1 },
});

export default ProjectFilesRow;
