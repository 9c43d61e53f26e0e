import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useCaptureSource } from '../../tools/hooks/useCaptureSource';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import Icon from '../Common/Icon';

/** A capture's picture, cropped to the size in `style`, over an icon that shows while it is missing. */
const CaptureImage = ({
  capture,
  variant = 'thumbnail',
  icon = 'image-outline',
  style,
  children,
}) => {
  const styles = useStyles();
  const source = useCaptureSource(capture, variant);

  return (
    <View style={[styles.frame, style]}>
      <Icon name={icon} color="inactive" />
      {source && (
        <Image
          alt=""
          accessibilityLabel=""
          accessible={false}
          recyclingKey={capture.id}
          source={source}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.input,
  },
}));

export default CaptureImage;
