import { useState } from 'react';
import {
  useAnimatedScrollHandler,
  useSharedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface HeroScroll {
  scrollOffset: SharedValue<number>;
  isCollapsed: boolean;
  handleScroll: ScrollHandlerProcessed;
}

/** Tracks the scroll offset on the UI thread, and re-renders only when it crosses `collapseOffset`. */
export function useHeroScroll(collapseOffset: number): HeroScroll {
  const scrollOffset = useSharedValue(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
    const shouldCollapse = contentOffset.y > collapseOffset;
    if (shouldCollapse !== isCollapsed) {
      scheduleOnRN(setIsCollapsed, shouldCollapse);
    }
  });
  return { scrollOffset, isCollapsed, handleScroll };
}
