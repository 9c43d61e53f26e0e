import { StyleSheet } from 'react-native';

import { useCaptureSource } from '../../tools/hooks/useCaptureSource';
import { useTranslation } from '../../tools/hooks/useTranslation';
import OfflineBanner from '../Common/OfflineBanner';

/** Offline, says that the editor shows a lesser copy than the one that will be flattened. */
const SourceNotice = ({ capture }) => {
  const { t } = useTranslation();
  const hasUnannotatedCopy = Boolean(useCaptureSource(capture, 'originalPreview'));
  const showsOldMarkup = Boolean(capture.annotation) && !hasUnannotatedCopy;

  if (capture.originalPath) return null;
  return (
    <OfflineBanner
      message={
        showsOldMarkup ? t('annotation.offline.oldMarkup') : t('annotation.offline.smallCopy')
      }
      style={styles.banner}
    />
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: 0, marginBottom: 0, borderRadius: 0 },
});

export default SourceNotice;
