import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_MEGAPIXELS,
  MAX_VIDEO_BYTES,
  MAX_VIDEO_MINUTES,
} from '../../constants/fileLimits';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import ListRow from '../Common/ListRow';

const SkippedFilesRow = ({ reason, names }) => {
  const { t, formatBytes, formatNumber } = useTranslation();
  const isDuplicate = reason === 'duplicate';
  const limits = {
    photoSize: formatBytes(MAX_PHOTO_BYTES),
    megapixels: MAX_PHOTO_MEGAPIXELS,
    videoSize: formatBytes(MAX_VIDEO_BYTES),
    minutes: MAX_VIDEO_MINUTES,
  };

  return (
    <ListRow
      icon={isDuplicate ? 'copy-outline' : 'alert-circle-outline'}
      iconColor={isDuplicate ? 'muted' : 'warning'}
      title={t(`importing.reasons.${reason}`, limits)}
      value={formatNumber(names.length)}
    >
      <AppText variant="detail" numberOfLines={isDuplicate ? 2 : undefined}>
        {names.join(', ')}
      </AppText>
    </ListRow>
  );
};

export default SkippedFilesRow;
