import { useEffect, useRef, useState } from 'react';

import { shareCaptureFile } from '../../tools/actions/shareCaptureFile';
import { useLocalUpload } from '../../tools/hooks/useLocalUpload';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import ListRow from '../Common/ListRow';
import Sheet from '../Common/Sheet';
import { useAsyncAction } from '../Common/useAsyncAction';

/** `record` is the capture or its annotation: whichever the variant's file was uploaded for. */
const FileRow = ({ capture, record, variant, icon, onShared }) => {
  const session = useSession();
  const { t, formatBytes, getErrorMessage } = useTranslation();
  const upload = useLocalUpload(record.id);
  const [receivedBytes, setReceivedBytes] = useState(0);
  const controllerRef = useRef(null);
  const isAvailable = Boolean(upload) || record.uploadState === 'uploaded';

  // Closing the sheet cancels the download.
  useEffect(() => () => controllerRef.current?.abort(), []);

  const { runAction, isPending, error } = useAsyncAction(
    async () => {
      controllerRef.current = new AbortController();
      await shareCaptureFile(session, {
        capture,
        variant,
        localPath: upload?.path,
        signal: controllerRef.current.signal,
        onProgress: (byteCount) => setReceivedBytes(byteCount),
      });
      onShared();
    },
    { hasErrorToast: false },
  );

  const getSubtitle = () => {
    if (!isAvailable) return t('capture.share.notReady');
    if (isPending && !upload) {
      return t('capture.share.downloading', { size: formatBytes(receivedBytes) });
    }
    return t(`capture.share.${variant}Hint`, { size: formatBytes(capture.sizeBytes) });
  };

  return (
    <ListRow
      icon={icon}
      iconColor="body"
      title={t(`capture.share.${variant}`)}
      subtitle={getSubtitle()}
      hasChevron={false}
      isDisabled={!isAvailable}
      isLoading={isPending}
      needsNetwork={!upload}
      onPress={runAction}
    >
      {error && (
        <AppText role="alert" variant="detail" color="danger">
          {getErrorMessage(error)}
        </AppText>
      )}
    </ListRow>
  );
};

const ShareFileSheet = ({ capture, isVisible, onClose }) => {
  const { t } = useTranslation();
  const rowProps = { capture, onShared: onClose };

  return (
    <Sheet
      isVisible={isVisible}
      isPadded={false}
      title={t(`capture.share.title.${capture.kind}`)}
      subtitle={capture.isInternal ? t('capture.share.teamOnly') : undefined}
      onClose={onClose}
    >
      {capture.annotation && (
        <FileRow
          {...rowProps}
          record={capture.annotation}
          variant="annotated"
          icon="brush-outline"
        />
      )}
      <FileRow {...rowProps} record={capture} variant="original" icon="image-outline" />
    </Sheet>
  );
};

export default ShareFileSheet;
