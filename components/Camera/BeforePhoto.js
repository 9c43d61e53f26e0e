import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useCaptureSource } from '../../tools/hooks/useCaptureSource';

const BeforePhoto = ({ capture, frameSize, opacity }) => {
  const source = useCaptureSource(capture, 'preview');
  // The screen stays upright, so a landscape photo is turned to match a phone held sideways.
  const sizeStyle =
    capture.width > capture.height
      ? { width: frameSize.height, height: frameSize.width, transform: [{ rotate: '90deg' }] }
      : frameSize;

  return (
    <Image
      testID="before-photo"
      alt=""
      accessibilityLabel=""
      source={source}
      style={[styles.photo, sizeStyle, { opacity }]}
    />
  );
};

const styles = StyleSheet.create({
  photo: { position: 'absolute', pointerEvents: 'none' },
});

export default BeforePhoto;
