import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type DragEndParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { usePagePadding } from '@presentation/components/layout/use-page-padding';

import { useDragAutoscroll } from './use-drag-autoscroll';
import { useFocusTracker } from '../focus/focus-tracker';

/** Scrolling takes priority over the drag gesture, except while a row is being dragged. */
const ACTIVATION_DISTANCES = { idle: 20, dragging: 1 };

export interface DragState {
  startDrag: () => void;
  isDragging: boolean;
}

export interface ListItem {
  key: string;
  renderContent: (dragState: DragState) => ReactNode;
  /** Moves the item by `offset` rows, as far as its section allows, and returns the actual offset. */
  moveBy?: (offset: number) => number;
}

interface ReorderableListProps {
  items: ListItem[];
  header: ReactElement;
  footer: ReactElement;
}

/**
 * The editor's scroll view, and the only user of draggable-flatlist. The library's nested lists
 * do not work on the New Architecture, so both reorderable sections share this one list.
 */
export function ReorderableList({ items, header, footer }: ReorderableListProps): ReactNode {
  const focusTracker = useFocusTracker();
  const pagePadding = usePagePadding();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<ListItem>>(null);
  const scrollOffsetRef = useRef(0);
  const [isDragging, setIsDragging] = useState(false);
  const [remountCount, setRemountCount] = useState(0);
  const registerDragValues = useDragAutoscroll(listRef, isDragging);

  function scrollBy(distance: number): void {
    listRef.current?.scrollToOffset({
      offset: Math.max(0, scrollOffsetRef.current + distance),
      animated: !isMotionReduced,
    });
  }

  function handleDragEnd({ from, to }: DragEndParams<ListItem>): void {
    setIsDragging(false);
    const dropOffset = to - from;
    const actualOffset = dropOffset === 0 ? 0 : items[from]?.moveBy?.(dropOffset);
    // The library resets its drag state and translations only when keys and layouts change.
    if (dropOffset === 0 || actualOffset !== dropOffset) {
      setRemountCount(remountCount + 1);
    }
  }

  return (
    <View
      ref={(viewport) => focusTracker.setScrollContainer(viewport && { viewport, scrollBy })}
      // The viewport shrinks when the keyboard opens.
      onLayout={focusTracker.scrollToActiveAnchor}
      style={styles.fill}
    >
      <DraggableFlatList
        ref={listRef}
        testID="reorderable-list"
        data={items.map((item) => ({ ...item, key: `${item.key}:${remountCount}` }))}
        keyExtractor={(item) => item.key}
        renderItem={({ item, drag, isActive }) =>
          item.renderContent({ startDrag: drag, isDragging: isActive })
        }
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        // Every row stays mounted, so that Return and Save can reach any input.
        initialNumToRender={items.length}
        activationDistance={ACTIVATION_DISTANCES[isDragging ? 'dragging' : 'idle']}
        // A negative threshold disables the library's autoscroll.
        autoscrollThreshold={-1}
        onAnimValInit={registerDragValues}
        keyboardShouldPersistTaps="handled"
        onDragBegin={() => setIsDragging(true)}
        onDragEnd={handleDragEnd}
        onScrollOffsetChange={(offset) => {
          scrollOffsetRef.current = offset;
        }}
        containerStyle={styles.fill}
        contentContainerStyle={pagePadding}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
