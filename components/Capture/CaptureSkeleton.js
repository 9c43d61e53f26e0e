import { StyleSheet, View } from 'react-native';

import { GUTTER, contentColumn, radius, spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Skeleton from '../Common/Skeleton';
import { PHOTO_ASPECT_RATIO } from './viewer/CaptureViewer';

const CaptureSkeleton = () => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton height="auto" borderRadius={0} style={styles.photo} />
      <View style={styles.details}>
        <Skeleton height={56} borderRadius={radius.md} />
        <Skeleton width="70%" height={32} borderRadius={radius.pill} />
        <Skeleton width="50%" height={18} />
        <Skeleton width="60%" height={18} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  photo: { aspectRatio: PHOTO_ASPECT_RATIO },
  details: { ...contentColumn, gap: spacing.lg, padding: GUTTER },
});

export default CaptureSkeleton;
