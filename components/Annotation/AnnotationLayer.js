import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import AnnotationShape from './AnnotationShape';

const ASPECT_RATIO_RULES = { contain: 'xMidYMid meet', cover: 'xMidYMid slice', fill: 'none' };

/** Draws a layer over an image that fills the same parent with the same contentFit. */
const AnnotationLayer = ({ layer, contentFit = 'fill', children }) => (
  <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${layer.width} ${layer.height}`}
      preserveAspectRatio={ASPECT_RATIO_RULES[contentFit]}
    >
      {layer.shapes.map((shape) => (
        <AnnotationShape key={shape.id} shape={shape} />
      ))}
      {children}
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});

export default AnnotationLayer;
