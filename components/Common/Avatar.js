import { View } from 'react-native';

import { radius } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';

const getInitials = (name) =>
  name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();

const Avatar = ({ name, size = 36, style }) => {
  const styles = useStyles();
  const initials = getInitials(name ?? '');
  const fontSize = Math.max(12, Math.round(size / 3));

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }, style]}>
      {initials ? (
        <AppText
          variant="heading"
          color="accent"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: 1.25 * fontSize }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} color="muted" />
      )}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.input,
    borderColor: colors.border,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
}));

export default Avatar;
