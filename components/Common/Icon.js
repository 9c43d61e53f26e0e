import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../tools/hooks/useTheme';

/** Decorative: the enclosing control carries the label. `color` is a theme key or a color value. */
const Icon = ({ name, size = 22, color = 'text', style }) => {
  const { colors } = useTheme();

  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
};

export default Icon;
