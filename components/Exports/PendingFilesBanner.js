import { useTranslation } from '../../tools/hooks/useTranslation';
import Banner from '../Common/Banner';

const KINDS = ['attachment', 'voiceCaption', 'annotation'];

/** Counts by kind the files, other than captures, that an export leaves out. */
const PendingFilesBanner = ({ pendingFiles, style }) => {
  const { t } = useTranslation();

  const describeKind = (kind) => {
    const count = pendingFiles.filter((file) => file.kind === kind).length;
    return count > 0 && t(`exports.pendingFiles.${kind}`, { count });
  };
  const files = KINDS.map(describeKind).filter(Boolean).join(', ');

  if (!files) return null;
  return (
    <Banner
      icon="time-outline"
      message={t('exports.pendingFiles.message', { files })}
      style={style}
    />
  );
};

export default PendingFilesBanner;
