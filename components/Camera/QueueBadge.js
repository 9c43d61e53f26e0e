import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, spacing } from '../../constants/theme';
import { countUnsentItems } from '../../tools/database/uploadQueue';
import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useUploads } from '../../tools/hooks/useStores';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import OverlayPill from '../Common/OverlayPill';

const getIconProps = ({ count, isOnline, isSending }) => {
  if (count === undefined) return { name: 'cloud-outline', color: 'body' };
  if (count === 0) return { name: 'cloud-done-outline', color: 'success' };
  if (isSending) return { name: 'cloud-upload', color: 'accent' };
  return { name: isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline', color: 'warning' };
};

const QueueBadge = () => {
  const navigation = useNavigation();
  const { t, formatNumber } = useTranslation();
  const { isOnline } = useConnectivity();
  const isSending = useUploads((state) => Object.keys(state.sentBytesById).length > 0);
  const { data: count } = useDatabaseQuery(countUnsentItems);

  return (
    <OverlayPill
      aria-label={count === undefined ? t('uploads.title') : t('camera.queue', { count })}
      onPress={() => navigation.popTo('Tabs', { screen: 'Uploads' })}
      style={styles.badge}
    >
      <Icon {...getIconProps({ count, isOnline, isSending })} />
      {count > 0 && <AppText variant="strong">{formatNumber(count)}</AppText>}
    </OverlayPill>
  );
};

const styles = StyleSheet.create({
  badge: {
    minHeight: CONTROL_HEIGHT,
    minWidth: CONTROL_HEIGHT,
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
  },
});

export default QueueBadge;
