import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import { deleteAttachment } from '../../tools/actions/editAttachments';
import { listAttachments } from '../../tools/database/attachments';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { usePermission } from '../../tools/hooks/usePermission';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { useUploadQueue } from '../../tools/hooks/useUploadQueue';
import ConfirmSheet from '../Common/ConfirmSheet';
import EmptyState from '../Common/EmptyState';
import ErrorState from '../Common/ErrorState';
import FirstPullGate from '../Common/FirstPullGate';
import SkeletonList from '../Common/SkeletonList';
import SlidingRow from '../Common/SlidingRow';
import { usePullToRefresh } from '../Common/usePullToRefresh';
import AttachmentRow from './AttachmentRow';

const AttachmentList = ({ projectId }) => {
  const session = useSession();
  const { t } = useTranslation();
  const canEdit = usePermission('edit');
  const refreshProps = usePullToRefresh();
  const query = useDatabaseQuery(listAttachments, { projectId });
  const { uploads } = useUploadQueue();
  const [attachmentToDelete, setAttachmentToDelete] = useState(null);

  const skeleton = (
    <View style={styles.content}>
      <SkeletonList rowCount={3} hasThumbnail />
    </View>
  );

  const renderAttachment = ({ item: attachment, index }) => (
    <SlidingRow id={attachment.id} index={index}>
      <AttachmentRow
        attachment={attachment}
        upload={uploads.find(({ id }) => id === attachment.id)}
        isFirst={index === 0}
        isLast={index === query.data.length - 1}
        onDelete={() => setAttachmentToDelete(attachment)}
      />
    </SlidingRow>
  );

  if (query.error) return <ErrorState error={query.error} onRetry={query.retry} />;
  if (query.isLoading) return skeleton;
  if (query.data.length === 0) {
    return (
      <FirstPullGate projectId={projectId} skeleton={skeleton}>
        <EmptyState
          icon="document-attach-outline"
          title={t('attachments.empty.title')}
          message={canEdit ? t('attachments.empty.message') : t('attachments.empty.viewerMessage')}
        />
      </FirstPullGate>
    );
  }
  return (
    <>
      <FlatList
        data={query.data}
        renderItem={renderAttachment}
        contentContainerStyle={styles.content}
        {...refreshProps}
      />
      <ConfirmSheet
        isVisible={Boolean(attachmentToDelete)}
        title={t('attachments.delete.title')}
        message={t('attachments.delete.message', { name: attachmentToDelete?.name ?? '' })}
        confirmLabel={t('attachments.delete.confirm')}
        onConfirm={() => deleteAttachment(session, { attachmentId: attachmentToDelete.id })}
        onClose={() => setAttachmentToDelete(null)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
});

export default AttachmentList;
