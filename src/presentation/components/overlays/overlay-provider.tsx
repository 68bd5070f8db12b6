import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PortalHost } from '@gorhom/portal';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SetOverlayCountContext } from './use-overlay';

export const DIALOG_HOST_NAME = 'dialog';

/** Hosts sheets and dialogs, and hides `children` from screen readers while one is open. */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <View collapsable={false} style={styles.fill}>
        <BottomSheetModalProvider>
          <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.fill}>
            {children}
          </View>
          <PortalHost name={DIALOG_HOST_NAME} />
        </BottomSheetModalProvider>
      </View>
    </SetOverlayCountContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
