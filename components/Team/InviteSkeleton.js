import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import Skeleton from '../Common/Skeleton';
import SkeletonList from '../Common/SkeletonList';

const AVATAR_SIZE = 72;

/** The loading state of InviteSummary, in the same layout. */
const InviteSkeleton = () => (
  <View style={styles.summary}>
    <View style={styles.heading}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radius.pill} />
      <Skeleton width="70%" height={28} />
      <Skeleton width="55%" />
    </View>
    <SkeletonList rowCount={2} />
  </View>
);

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  heading: { alignItems: 'center', gap: spacing.lg },
});

export default InviteSkeleton;
