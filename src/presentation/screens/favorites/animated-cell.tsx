import { createContext, use, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { DURATIONS_MS } from '@presentation/theme/tokens';

const CELL_TRANSITION = LinearTransition.duration(DURATIONS_MS.long);

/** Must be false while the list scrolls, because recycling also moves cells. */
export const ShouldAnimateCellsContext = createContext(false);

/** A list cell that slides to its new position when a row above it is added or removed. */
export function AnimatedCell(props: ViewProps): ReactNode {
  const shouldAnimate = use(ShouldAnimateCellsContext);
  return <Animated.View {...props} {...(shouldAnimate && { layout: CELL_TRANSITION })} />;
}
