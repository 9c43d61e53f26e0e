import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { canDeleteRecord } from '../../tools/domain/permissions';
import { useRole } from '../../tools/hooks/usePermission';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import CardSegment from '../Common/CardSegment';
import IconButton from '../Common/IconButton';
import ListRow from '../Common/ListRow';
import ProgressBar from '../Common/ProgressBar';
import AttachmentUploadStatus from './AttachmentUploadStatus';
import FileTypeIcon from './FileTypeIcon';
import { useAttachmentFile } from './useAttachmentFile';

/** upload is the file's queue item, while it is unsent. */
const AttachmentRow = ({ attachment, upload, isFirst, isLast, onDelete }) => {
  const { name, sizeBytes, createdAt, originalPath } = attachment;
  const { t, formatBytes, formatDate } = useTranslation();
  const { userId } = useSession();
  const role = useRole();
  const { shareFile, cancelDownload, isDownloading, receivedBytes } = useAttachmentFile(attachment);
  const size = formatBytes(sizeBytes);

  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={styles.card}>
      <ListRow
        isStrong
        leading={<FileTypeIcon name={name} />}
        title={name}
        subtitle={
          isDownloading
            ? t('attachments.downloading', { size })
            : !upload && `${size} · ${formatDate(createdAt)}`
        }
        needsNetwork={!originalPath}
        hasChevron={false}
        accessibilityHint={t('attachments.openHint')}
        onPress={shareFile}
        style={styles.row}
      >
        {upload && <AttachmentUploadStatus upload={upload} />}
        {isDownloading && (
          <View style={styles.progress}>
            <ProgressBar progress={receivedBytes / sizeBytes} />
          </View>
        )}
      </ListRow>
      {isDownloading && (
        <IconButton
          icon="close"
          color="muted"
          label={t('common.cancel')}
          onPress={cancelDownload}
        />
      )}
      {!isDownloading && canDeleteRecord({ role, userId }, attachment) && (
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t('attachments.delete.label', { name })}
          onPress={onDelete}
        />
      )}
    </CardSegment>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  row: { flex: 1, paddingLeft: spacing.md, paddingRight: spacing.xs },
  progress: { marginTop: spacing.xs },
});

export default AttachmentRow;
