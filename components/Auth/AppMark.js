import { Image } from 'expo-image';

import markImage from '../../assets/splash-icon.png';

const AppMark = ({ size }) => (
  <Image
    aria-hidden
    accessibilityLabel=""
    source={markImage}
    style={{ width: size, height: size }}
  />
);

export default AppMark;
