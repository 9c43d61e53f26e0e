import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import { retryUploads } from '../../tools/actions/manageUploads';
import { isUploadBlocked } from '../../tools/domain/uploadSummary';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Card from '../Common/Card';
import SectionLabel from '../Common/SectionLabel';
import SlidingRow from '../Common/SlidingRow';
import { useAsyncAction } from '../Common/useAsyncAction';
import QueueSummary from './QueueSummary';
import RefusedRecordRow from './RefusedRecordRow';
import UploadActions from './UploadActions';
import UploadedToday from './UploadedToday';
import UploadRow from './UploadRow';

const buildSectionRows = (name, uploads) => {
  const uploadRows = uploads.map((upload, index) => ({
    type: 'upload',
    id: upload.id,
    upload,
    isFirst: index === 0,
    isLast: index === uploads.length - 1,
  }));
  return uploads.length > 0 ? [{ type: 'heading', id: name }, ...uploadRows] : [];
};

const UploadList = ({ uploads, refusedEntries }) => {
  const session = useSession();
  const { t } = useTranslation();
  const [selectedUploadId, setSelectedUploadId] = useState(null);
  const { runAction: retryNow } = useAsyncAction((dueUploads) =>
    retryUploads(session, { uploads: dueUploads }),
  );
  const selectedUpload = uploads.find(({ id }) => id === selectedUploadId);
  const blockedUploads = uploads.filter(isUploadBlocked);
  const waitingUploads = uploads.filter((upload) => !isUploadBlocked(upload));
  const rows = [
    ...buildSectionRows('blocked', blockedUploads),
    ...buildSectionRows('waiting', waitingUploads),
  ];

  const renderRow = ({ item: { type, id, ...rowProps }, index }) =>
    type === 'heading' ? (
      <SectionLabel
        label={t(`uploads.sections.${id}`)}
        // With nothing else in the queue, the summary has this action.
        actionLabel={id === 'blocked' && waitingUploads.length > 0 && t('uploads.retryAll')}
        onAction={() => retryNow(blockedUploads)}
        style={styles.heading}
      />
    ) : (
      <SlidingRow id={id} index={index}>
        <UploadRow
          {...rowProps}
          onPress={() => setSelectedUploadId(id)}
          onRetry={() => retryNow([rowProps.upload])}
        />
      </SlidingRow>
    );

  const header = (
    <View style={styles.header}>
      {uploads.length > 0 && <QueueSummary uploads={uploads} onRetry={retryNow} />}
      {refusedEntries.length > 0 && (
        <Card hasDividers>
          {refusedEntries.map((entry) => (
            <RefusedRecordRow key={entry.id} entry={entry} />
          ))}
        </Card>
      )}
    </View>
  );

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListFooterComponent={UploadedToday}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {selectedUpload && (
        <UploadActions
          upload={selectedUpload}
          uploads={uploads}
          onRetry={retryNow}
          onClose={() => setSelectedUploadId(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  header: { gap: spacing.md },
  heading: { marginTop: spacing.md, marginBottom: spacing.sm },
});

export default UploadList;
