import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The distance from a page boundary within which a scroll counts as settled. */
const SETTLE_DISTANCE = 4;

interface PagerProps {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  pages: readonly ReactElement[];
}

/** Window-wide pages that turn by swipe or by a change of `pageIndex`. */
export function Pager({ pageIndex, onPageChange, pages }: PagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const settledIndexRef = useRef(pageIndex);

  useEffect(() => {
    if (pageIndex !== settledIndexRef.current) {
      scrollViewRef.current?.scrollTo({ x: pageIndex * width, animated: !isMotionReduced });
    }
  }, [pageIndex, width, isMotionReduced]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = event.nativeEvent.contentOffset.x;
    const nearestIndex = Math.round(offset / width);
    const isSettled = Math.abs(offset - nearestIndex * width) < SETTLE_DISTANCE;
    const isAnimatingToPageIndex =
      settledIndexRef.current !== pageIndex && nearestIndex !== pageIndex;
    if (isSettled && !isAnimatingToPageIndex) {
      settledIndexRef.current = nearestIndex;
      onPageChange(nearestIndex);
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      // A drag interrupts the animation toward pageIndex.
      onScrollBeginDrag={() => {
        settledIndexRef.current = pageIndex;
      }}
      // Fires on mount and on rotation.
      onLayout={() => scrollViewRef.current?.scrollTo({ x: pageIndex * width, animated: false })}
    >
      {pages.map((page, index) => (
        <View key={page.key} aria-hidden={index !== pageIndex} style={{ width, height: '100%' }}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}
