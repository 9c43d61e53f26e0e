import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useCaptureSource } from '../../../tools/hooks/useCaptureSource';

/** Fills the space beside a fitted picture with its own colors. */
const BlurredBackdrop = ({ capture }) => {
  const source = useCaptureSource(capture, 'thumbnail');

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Image
        alt=""
        accessibilityLabel=""
        accessible={false}
        blurRadius={24}
        source={source}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', opacity: 0.3, pointerEvents: 'none' },
});

export default BlurredBackdrop;
