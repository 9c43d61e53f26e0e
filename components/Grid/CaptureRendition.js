import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useCaptureFile } from '../../tools/hooks/useCaptureSource';
import AnnotationLayer from '../Annotation/AnnotationLayer';

/** Fills its parent with a capture's picture, and draws the annotation where the file lacks it. */
const CaptureRendition = ({ capture, variant, contentFit = 'cover', ...imageProps }) => {
  const { source, layer } = useCaptureFile(capture, variant);
  if (!source) return null;

  return (
    <>
      <Image
        alt=""
        accessibilityLabel=""
        accessible={false}
        contentFit={contentFit}
        recyclingKey={capture.id}
        source={source}
        style={[StyleSheet.absoluteFill, styles.image]}
        {...imageProps}
      />
      {layer && <AnnotationLayer layer={layer} contentFit={contentFit} />}
    </>
  );
};

const styles = StyleSheet.create({
  image: { pointerEvents: 'none' },
});

export default CaptureRendition;
