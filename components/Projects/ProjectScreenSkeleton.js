import { StyleSheet, View } from 'react-native';

import { GUTTER, TOUCH_TARGET, spacing } from '../../constants/theme';
import Screen from '../Common/Screen';
import ScreenHeader from '../Common/ScreenHeader';
import Skeleton from '../Common/Skeleton';
import { useIsShortWindow } from '../Common/useIsShortWindow';
import GridSkeleton from '../Grid/GridSkeleton';
import { useHeroHeight } from './ProjectHero';

const TAB_COUNT = 5;

const ProjectScreenSkeleton = () => {
  const heroHeight = useHeroHeight();
  const hasHero = !useIsShortWindow();

  return (
    <Screen isFullWidth>
      <View style={[styles.header, hasHero && { height: heroHeight }]}>
        <ScreenHeader />
        {hasHero && (
          <View style={styles.titles}>
            <Skeleton width={220} height={28} />
            <Skeleton width={160} height={12} />
          </View>
        )}
      </View>
      <View style={styles.tabBar}>
        {Array.from({ length: TAB_COUNT }, (_, index) => (
          <Skeleton key={index} width="16%" height={12} />
        ))}
      </View>
      <GridSkeleton />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  titles: { gap: spacing.sm, padding: GUTTER },
  tabBar: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
  },
});

export default ProjectScreenSkeleton;
