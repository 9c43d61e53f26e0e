import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { useConnectivity } from '../../../tools/hooks/useConnectivity';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import AppText from '../../Common/AppText';
import Icon from '../../Common/Icon';
import CaptureRendition from '../../Grid/CaptureRendition';

// Zooming decodes the whole photo, and Android cannot draw a bitmap over 100 MB.
const MAX_DECODED_PIXELS = 25_000_000;

/** The whole picture, fitted to its parent. The thumbnail shows until the preview has loaded. */
const FittedPicture = ({ capture, variant = 'preview', isZoomed = false, ...imageProps }) => {
  const { t } = useTranslation();
  const { isOnline } = useConnectivity();
  const hasLocalFile = capture.originalPath || Object.keys(capture.renditionFiles).length > 0;
  const isRemotePhoto = capture.kind === 'photo' && !hasLocalFile;

  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      {isRemotePhoto && (
        <Icon name={isOnline ? 'image-outline' : 'cloud-offline-outline'} size={32} color="muted" />
      )}
      {isRemotePhoto && !isOnline && (
        <AppText variant="detail" isCentered style={styles.notice}>
          {t('common.notDownloaded.title')}
        </AppText>
      )}
      <CaptureRendition capture={capture} variant="thumbnail" contentFit="contain" />
      <CaptureRendition
        capture={capture}
        variant={variant}
        contentFit="contain"
        allowDownscaling={!isZoomed || capture.width * capture.height > MAX_DECODED_PIXELS}
        {...imageProps}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  // Narrow enough for a picture from the image cache to cover it.
  notice: { maxWidth: 130 },
});

export default FittedPicture;
