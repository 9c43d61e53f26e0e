import { View } from 'react-native';

import { GUTTER, radius, spacing } from '../../constants/theme';
import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { useRole } from '../../tools/hooks/usePermission';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from './AppText';
import Icon from './Icon';
import { useIsTablet } from './useIsTablet';

const OfflineBanner = ({ message, style }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isOnline } = useConnectivity();
  const isViewer = useRole() === 'viewer';
  const isTablet = useIsTablet();

  if (isOnline) return null;
  return (
    <View role="status" aria-live="polite" style={[styles.banner, isTablet && styles.inset, style]}>
      <Icon name="cloud-offline-outline" size={18} color="warning" />
      <AppText variant="subtitle" color="text" style={styles.message}>
        {message ?? t(isViewer ? 'common.viewerOffline' : 'common.offline')}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  banner: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningTint,
  },
  inset: { marginHorizontal: GUTTER, borderRadius: radius.md },
  message: { flex: 1 },
}));

export default OfflineBanner;
