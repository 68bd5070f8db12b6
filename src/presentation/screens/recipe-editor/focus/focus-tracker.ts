import { createContext, use } from 'react';
import { Keyboard, type View } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { SPACING } from '@presentation/theme/tokens';

import type { TextFieldName } from '../use-recipe-form';

interface VerticalBounds {
  top: number;
  bottom: number;
}

interface ScrollContainer {
  viewport: View;
  scrollBy: (distance: number) => void;
}

/**
 * Tracks the focused input and keeps its anchor inside the viewport. KeyboardAwareScrollView
 * cannot do this, because the draggable list supplies its own scroll view.
 */
interface FocusTracker {
  focusedInput: StoreApi<{ name: TextFieldName | null }>;
  setScrollContainer: (container: ScrollContainer | null) => void;
  setAnchor: (anchorName: string, view: View | null) => void;
  /** Scrolls to the anchor, and again on each call of `scrollToActiveAnchor`. */
  activateAnchor: (anchorName: string) => void;
  scrollToActiveAnchor: () => void;
  /** Dismisses the keyboard and scrolls to the anchor. */
  showError: (anchorName: string) => void;
  clearFocus: () => void;
}

/** Returns the shortest scroll that shows `anchor`. A taller anchor shows its bottom. */
export function computeScrollDistance(anchor: VerticalBounds, viewport: VerticalBounds): number {
  const distanceToShowBottom = anchor.bottom + SPACING.lg - viewport.bottom;
  const distanceToShowTop = anchor.top - SPACING.lg - viewport.top;
  return Math.max(distanceToShowBottom, Math.min(0, distanceToShowTop));
}

function measureBounds(view: View): Promise<VerticalBounds> {
  return new Promise((resolve) => {
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height }));
  });
}

async function scrollIntoView(
  anchor: View,
  { viewport, scrollBy }: ScrollContainer,
): Promise<void> {
  const distance = computeScrollDistance(
    await measureBounds(anchor),
    await measureBounds(viewport),
  );
  if (distance !== 0) {
    scrollBy(distance);
  }
}

export function createFocusTracker(): FocusTracker {
  const focusedInput = createStore<{ name: TextFieldName | null }>(() => ({ name: null }));
  const anchors = new Map<string, View | null>();
  let scrollContainer: ScrollContainer | null = null;
  let activeAnchorName: string | null = null;

  function scrollToActiveAnchor(): void {
    const anchor = activeAnchorName === null ? null : anchors.get(activeAnchorName);
    if (anchor && scrollContainer) {
      void scrollIntoView(anchor, scrollContainer);
    }
  }

  function activateAnchor(anchorName: string): void {
    activeAnchorName = anchorName;
    scrollToActiveAnchor();
  }

  function clearFocus(): void {
    activeAnchorName = null;
    focusedInput.setState({ name: null });
    Keyboard.dismiss();
  }

  return {
    focusedInput,
    activateAnchor,
    scrollToActiveAnchor,
    clearFocus,
    setScrollContainer: (container) => {
      scrollContainer = container;
    },
    setAnchor: (anchorName, view) => {
      anchors.set(anchorName, view);
    },
    showError: (anchorName) => {
      clearFocus();
      activateAnchor(anchorName);
    },
  };
}

export const FocusTrackerContext = createContext<FocusTracker | null>(null);

export function useFocusTracker(): FocusTracker {
  const focusTracker = use(FocusTrackerContext);
  if (focusTracker === null) {
    throw new Error('useFocusTracker was called outside FocusTrackerContext');
  }
  return focusTracker;
}
