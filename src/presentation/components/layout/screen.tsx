import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { createThemedStyles } from '@presentation/theme/theme';

interface ScreenProps {
  /** Ends the screen above the keyboard, since an edge-to-edge window does not resize for it. */
  hasTextInput?: boolean;
  children: ReactNode;
}

export function Screen({ hasTextInput = false, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  if (hasTextInput) {
    return (
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        {children}
      </KeyboardAvoidingView>
    );
  }
  return <View style={styles.screen}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
