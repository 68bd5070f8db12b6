import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useFocusTracker } from './focus-tracker';

interface FieldAnchorProps extends ViewProps {
  name: string;
}

/** The area that scrolls into view when an input inside it is focused or has the first error. */
export function FieldAnchor({ name, ...props }: FieldAnchorProps): ReactNode {
  const focusTracker = useFocusTracker();
  return (
    <View
      ref={(view) => focusTracker.setAnchor(name, view)}
      // Focus events bubble up from the inputs.
      onFocus={() => focusTracker.activateAnchor(name)}
      onLayout={focusTracker.scrollToActiveAnchor}
      {...props}
    />
  );
}
