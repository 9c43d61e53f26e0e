import { useState } from 'react';

import { useIsShortWindow } from '../Common/useIsShortWindow';
import { useHeroHeight } from './ProjectHero';

const COLLAPSE_OFFSET = 48;

/** Gives the hero's space to the grid on a small phone, and once the grid is scrolled. */
export const useCollapsingHero = () => {
  const isShortWindow = useIsShortWindow();
  const heroHeight = useHeroHeight();
  const [isScrolled, setIsScrolled] = useState(false);

  const handleScroll = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    // A grid that would fit without the hero would jump back to its top and expand it again.
    const overflowHeight = contentSize.height - layoutMeasurement.height;
    if (contentOffset.y <= 0) setIsScrolled(false);
    if (contentOffset.y > COLLAPSE_OFFSET && overflowHeight > heroHeight) setIsScrolled(true);
  };

  return { isCollapsed: isScrolled || isShortWindow, handleScroll };
};
