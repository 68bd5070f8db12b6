import { useEffect, useState, type RefObject } from 'react';
import type { FlatList } from 'react-native-gesture-handler';
import type { DerivedValue } from 'react-native-reanimated';

import { computeScrollDistance } from '../focus/focus-tracker';

const SCROLL_INTERVAL_MS = 32;

type DragValueName = 'hoverOffset' | 'activeCellSize' | 'scrollOffset' | 'containerSize';
type DragValues = Record<DragValueName, DerivedValue<number>>;

function getScrollTarget({
  hoverOffset,
  activeCellSize,
  scrollOffset,
  containerSize,
}: DragValues): number {
  const row = { top: hoverOffset.get(), bottom: hoverOffset.get() + activeCellSize.get() };
  const viewport = { top: scrollOffset.get(), bottom: scrollOffset.get() + containerSize.get() };
  return Math.max(0, viewport.top + computeScrollDistance(row, viewport));
}

/**
 * Scrolls the list while the dragged row is at an edge, and returns the list's `onAnimValInit`.
 * The library's own autoscroll also fires when a drag begins in a scrolled list, because its first
 * frame uses the scroll offset of the previous drag.
 */
export function useDragAutoscroll<Item>(
  listRef: RefObject<FlatList<Item> | null>,
  isDragging: boolean,
): (dragValues: DragValues) => void {
  const [dragValues, setDragValues] = useState<DragValues | null>(null);

  useEffect(() => {
    if (!isDragging || dragValues === null) {
      return undefined;
    }
    const interval = setInterval(() => {
      listRef.current?.scrollToOffset({ offset: getScrollTarget(dragValues), animated: false });
    }, SCROLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [listRef, isDragging, dragValues]);

  return setDragValues;
}
