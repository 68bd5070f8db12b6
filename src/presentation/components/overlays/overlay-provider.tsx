import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PortalHost } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';

export const DIALOG_HOST_NAME = 'dialog';

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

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

/** Registers a mounted sheet or dialog, and calls `onClose` for Android's back button. */
export function useOverlay(onClose: () => void): void {
  const setOverlayCount = use(SetOverlayCountContext);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    // Both would cover the overlay's controls.
    Keyboard.dismiss();
    Toast.hide();
    setOverlayCount?.((count) => count + 1);
    return () => setOverlayCount?.((count) => count - 1);
  }, [setOverlayCount]);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
