import { getAttachmentFileRoute } from '../../tools/api/attachments';
import { sanitizeFileName } from '../../tools/domain/fileNames';
import { useServices } from '../../tools/hooks/useRuntime';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useServerFile } from '../Common/useServerFile';

/** Opens the share sheet with this phone's copy of a project file, or else with a download. */
export const useAttachmentFile = ({ id, name, sizeBytes, contentType, originalPath }) => {
  const { files, sharing } = useServices();
  const mimeType = contentType || undefined;

  const download = useServerFile(
    {
      file: { id, sizeBytes, fileName: sanitizeFileName(name) },
      route: getAttachmentFileRoute(id),
      mimeType,
    },
    { errorArea: 'attachments' },
  );
  const { runAction: shareOriginal } = useAsyncAction(() =>
    sharing.shareFile(files.getUri(originalPath), { mimeType }),
  );

  return originalPath ? { ...download, shareFile: shareOriginal } : download;
};
