import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Avatar from '../Common/Avatar';
import Touchable from '../Common/Touchable';
import ActivityPreview from './ActivityPreview';

const getDestination = ({ type, refId, projectId, details, captureIds }, canShare) => {
  switch (type) {
    case 'item_done':
      return ['Checklist', { checklistId: details.checklistId }];
    case 'link_created':
      return canShare ? ['ShareLink', { projectId, linkId: refId }] : ['Links'];
    case 'report_made':
      return ['Report', { reportId: refId }];
    case 'file_added':
      return ['ProjectFiles', { projectId }];
    case 'comment_added':
      return ['Capture', { captureId: refId, captureIds, initialSheet: 'comments' }];
    default:
      return ['Capture', { captureId: refId, captureIds }];
  }
};

const ActivityEntry = ({ entry }) => {
  const navigation = useNavigation();
  const { t, formatTime } = useTranslation();
  const canShare = usePermission('share');
  const actorName = entry.actorName ?? t('common.formerMember');
  const targetName = entry.details.checklistName ?? entry.details.linkLabel;

  return (
    <Touchable
      onPress={() => navigation.navigate(...getDestination(entry, canShare))}
      style={styles.entry}
    >
      <Avatar name={actorName} size={32} />
      <View style={styles.content}>
        <View>
          <AppText>
            <Text style={styles.actor}>{actorName}</Text>{' '}
            {t(`activity.actions.${entry.type}`, {
              ...entry.details,
              count: entry.captureIds.length,
            })}
          </AppText>
          <AppText variant="detail">
            {[formatTime(entry.at), targetName].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <ActivityPreview entry={entry} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md - 2 },
  content: { flex: 1, gap: spacing.sm },
  actor: { fontWeight: '600' },
});

export default memo(ActivityEntry);
