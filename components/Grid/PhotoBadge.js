import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';

const BADGE_SIZE = 24;

/** A small icon, label or both, readable over any photo. */
const PhotoBadge = ({ icon, iconColor = 'onOverlay', label, style }) => {
  const styles = useStyles();

  return (
    <View style={[styles.badge, Boolean(label) && styles.labelled, style]}>
      {icon && <Icon name={icon} size={14} color={iconColor} />}
      {Boolean(label) && (
        <AppText variant="caption" color="onOverlay" style={styles.label}>
          {label}
        </AppText>
      )}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.overlay,
    borderRadius: radius.pill,
  },
  labelled: { paddingHorizontal: spacing.sm },
  label: { fontWeight: '600' },
}));

export default PhotoBadge;
