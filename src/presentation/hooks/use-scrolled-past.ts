import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/** Returns whether the vertical scroll position exceeds `offset`, and the handler that tracks it. */
export function useScrolledPast(offset: number): [boolean, ScrollHandler] {
  const [isScrolledPast, setIsScrolledPast] = useState(false);
  return [isScrolledPast, (event) => setIsScrolledPast(event.nativeEvent.contentOffset.y > offset)];
}
