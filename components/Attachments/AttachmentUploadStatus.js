import { isUploadBlocked } from '../../tools/domain/uploadSummary';
import { useSentBytes } from '../../tools/hooks/useUploadQueue';
import UploadStatusText from '../Uploads/UploadStatusText';

const AttachmentUploadStatus = ({ upload }) => {
  const sentBytes = useSentBytes(upload);
  const color = isUploadBlocked(upload) ? 'danger' : 'warning';

  return <UploadStatusText upload={upload} sentBytes={sentBytes} color={color} />;
};

export default AttachmentUploadStatus;
