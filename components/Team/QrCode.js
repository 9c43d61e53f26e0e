import { create as createQrCode } from 'qrcode';
import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

const buildPath = ({ data, size }) =>
  Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  ).join('');

/** Draws the dark modules of the code for `value`. The parent supplies the light margin. */
const QrCode = ({ value, size }) => {
  const { modules } = useMemo(() => createQrCode(value), [value]);

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${modules.size} ${modules.size}`}>
      <Path d={buildPath(modules)} fill="black" />
    </Svg>
  );
};

export default QrCode;
