import { View } from 'react-native';

import { createThemedStyles } from '../../tools/hooks/useTheme';
import Icon from '../Common/Icon';
import CaptureRendition from './CaptureRendition';

/** A capture's picture, cropped to the size in `style`, over an icon that shows while it is missing. */
const CaptureImage = ({
  capture,
  variant = 'thumbnail',
  icon = 'image-outline',
  style,
  children,
}) => {
  const styles = useStyles();

  return (
    <View style={[styles.frame, style]}>
      <Icon name={icon} color="inactive" />
      <CaptureRendition capture={capture} variant={variant} />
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
