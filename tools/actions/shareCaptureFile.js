import { getCaptureFileRoute } from '../api/captures';
import { getSiteDate } from '../domain/captureTime';
import { downloadServerFile } from './downloadServerFile';

const JPEG_TYPE = 'image/jpeg';
const EXTENSIONS_BY_SUBTYPE = { jpeg: 'jpg', quicktime: 'mov' };

const getExtension = (mimeType) => {
  const [, subtype] = mimeType.split('/');
  return EXTENSIONS_BY_SUBTYPE[subtype] ?? subtype;
};

/**
 * Opens the share sheet with a capture's 'original' or 'annotated' file: the one at localPath, or
 * else a download.
 */
export const shareCaptureFile = async (
  session,
  { capture, variant, localPath, ...transferOptions },
) => {
  const { files, sharing } = session.services;
  // contentType is unknown until the upload ends; the system then goes by the file's extension.
  const mimeType = variant === 'annotated' ? JPEG_TYPE : capture.contentType || undefined;
  if (localPath) return sharing.shareFile(files.getUri(localPath), { mimeType });

  const fileName = `${getSiteDate(capture.takenAt)}-${capture.id.slice(-6)}.${getExtension(mimeType)}`;
  const uri = await downloadServerFile(session, {
    ...transferOptions,
    file: { id: `${capture.id}-${variant}`, fileName, sizeBytes: capture.sizeBytes },
    route: getCaptureFileRoute(capture.id, variant),
  });
  return sharing.shareFile(uri, { mimeType });
};
