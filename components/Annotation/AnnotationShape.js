import { memo } from 'react';
import { Platform } from 'react-native';
import { G, Path, Rect, Text } from 'react-native-svg';

import { buildOutline } from '../../tools/domain/annotationShapes';
import { getTextColor, layOutText } from '../../tools/domain/annotationText';

const FONT_FAMILY = Platform.select({ ios: 'System', default: 'sans-serif' });
const CORNER_RADIUS_EMS = 0.3;

const TextShape = ({ shape }) => {
  const { box, lines, fontSize } = layOutText(shape);

  return (
    <G testID="shape-text">
      <Rect {...box} rx={fontSize * CORNER_RADIUS_EMS} fill={shape.color} />
      {lines.map(({ text, x, y }) => (
        <Text
          key={y}
          x={x}
          y={y}
          fill={getTextColor(shape.color)}
          fontFamily={FONT_FAMILY}
          fontSize={fontSize}
          fontWeight="700"
          textAnchor="middle"
        >
          {text}
        </Text>
      ))}
    </G>
  );
};

const formatPoint = ([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`;

const AnnotationShape = ({ shape }) =>
  shape.type === 'text' ? (
    <TextShape shape={shape} />
  ) : (
    <Path
      testID={`shape-${shape.type}`}
      d={`M${buildOutline(shape).map(formatPoint).join('L')}`}
      fill="none"
      stroke={shape.color}
      strokeWidth={shape.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );

export default memo(AnnotationShape);
