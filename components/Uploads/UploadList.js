import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import { retryRefusedCreate, retryUploads } from '../../tools/actions/manageUploads';
import { isUploadBlocked } from '../../tools/domain/uploadSummary';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import CardSegment from '../Common/CardSegment';
import SectionLabel from '../Common/SectionLabel';
import SlidingRow from '../Common/SlidingRow';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useSheets } from '../Common/useSheets';
import QueueSummary from './QueueSummary';
import RefusedRecordRow from './RefusedRecordRow';
import UploadActions from './UploadActions';
import UploadedToday from './UploadedToday';
import UploadRow from './UploadRow';

const buildUploadRow = (upload) => ({ type: 'upload', id: upload.id, upload });

const buildEntryRow = (entry) => ({ type: 'entry', id: String(entry.id), entry });

const buildSectionRows = (name, rows) => {
  const cardRows = rows.map((row, index) => ({
    ...row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  return rows.length > 0 ? [{ type: 'heading', id: name }, ...cardRows] : [];
};

const UploadList = ({ uploads, refusedEntries }) => {
  const session = useSession();
  const { t } = useTranslation();
  const sheets = useSheets();
  const [selectedUploadId, setSelectedUploadId] = useState(null);
  const { runAction: retryNow } = useAsyncAction((dueUploads) =>
    retryUploads(session, { uploads: dueUploads }),
  );
  const { runAction: retryWithRefusedCreates } = useAsyncAction(async (dueUploads) => {
    for (const entry of refusedEntries) await retryRefusedCreate(session, { entry });
    await retryUploads(session, { uploads: dueUploads });
  });
  const selectedUpload = uploads.find(({ id }) => id === selectedUploadId);
  const blockedUploads = uploads.filter(isUploadBlocked);
  const waitingUploads = uploads.filter((upload) => !isUploadBlocked(upload));
  const rows = [
    ...buildSectionRows('blocked', [
      ...refusedEntries.map(buildEntryRow),
      ...blockedUploads.map(buildUploadRow),
    ]),
    ...buildSectionRows('waiting', waitingUploads.map(buildUploadRow)),
  ];

  const openMenu = (uploadId) => {
    setSelectedUploadId(uploadId);
    sheets.openSheet('menu');
  };

  // With only blocked items, the summary offers to retry them.
  const renderHeading = ({ id }) => (
    <SectionLabel
      label={t(`uploads.sections.${id}`)}
      actionLabel={id === 'blocked' && waitingUploads.length > 0 && t('uploads.retryAll')}
      onAction={() => retryWithRefusedCreates(blockedUploads)}
      style={styles.heading}
    />
  );

  const renderCardRow = ({ id, entry, upload, isFirst, isLast }) => (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {entry ? (
        <RefusedRecordRow key={id} entry={entry} />
      ) : (
        <UploadRow
          upload={upload}
          onPress={() => openMenu(id)}
          onRetry={() => retryNow([upload])}
        />
      )}
    </CardSegment>
  );

  const renderRow = ({ item: row, index }) => (
    <SlidingRow id={row.id} index={index}>
      {row.type === 'heading' ? renderHeading(row) : renderCardRow(row)}
    </SlidingRow>
  );

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={
          <QueueSummary
            uploads={uploads}
            refusedCreateCount={refusedEntries.length}
            onRetry={() => retryWithRefusedCreates(uploads)}
          />
        }
        ListFooterComponent={UploadedToday}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {selectedUpload && (
        <UploadActions
          upload={selectedUpload}
          uploads={uploads}
          sheets={sheets}
          onRetry={retryNow}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  heading: { marginTop: spacing.md, marginBottom: spacing.sm },
});

export default UploadList;
