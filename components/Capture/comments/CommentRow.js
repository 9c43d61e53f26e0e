import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../../constants/theme';
import { deleteComment } from '../../../tools/actions/editComments';
import { useSession } from '../../../tools/hooks/useSession';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import AppText from '../../Common/AppText';
import Avatar from '../../Common/Avatar';
import ConfirmSheet from '../../Common/ConfirmSheet';
import IconButton from '../../Common/IconButton';
import { useCanDelete } from '../useCanDelete';

const CommentRow = ({ captureId, comment }) => {
  const session = useSession();
  const canDelete = useCanDelete(comment);
  const { t, formatRelativeTime } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const authorName = comment.authorName ?? t('common.formerMember');

  return (
    <View style={styles.row}>
      <Avatar name={authorName} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <AppText variant="label" color="text" numberOfLines={1} style={styles.author}>
            {authorName}
          </AppText>
          <AppText variant="detail">{formatRelativeTime(comment.createdAt)}</AppText>
        </View>
        <AppText color="body" selectable>
          {comment.text}
        </AppText>
      </View>
      {canDelete && (
        <IconButton
          icon="trash-outline"
          size={18}
          color="muted"
          label={t('capture.comments.delete.action')}
          onPress={() => setIsConfirming(true)}
          style={styles.delete}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('capture.comments.delete.title')}
        message={t('capture.comments.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={() => deleteComment(session, { captureId, commentId: comment.id })}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  author: { flexShrink: 1 },
  delete: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
});

export default CommentRow;
