import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../constants/theme';
import { useMediaSource } from '../../tools/hooks/useCaptureSource';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import Icon from '../Common/Icon';

const KIND_ICONS = {
  photo: 'image-outline',
  video: 'play',
  voiceCaption: 'mic',
  annotation: 'brush',
  attachment: 'document-text',
  record: 'folder',
};

const UploadThumbnail = ({ upload, size = 54 }) => {
  const styles = useStyles();
  const source = useMediaSource({ path: upload.thumbnailPath });

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {source && (
        <Image
          alt=""
          accessibilityLabel=""
          recyclingKey={upload.id}
          source={source}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!source && <Icon name={KIND_ICONS[upload.kind]} color="muted" />}
      {source && upload.kind !== 'photo' && (
        <View style={styles.badge}>
          <Icon name={KIND_ICONS[upload.kind]} size={16} color="onOverlay" />
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.input,
    borderRadius: radius.sm,
  },
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.overlay,
    borderRadius: radius.pill,
  },
}));

export default UploadThumbnail;
