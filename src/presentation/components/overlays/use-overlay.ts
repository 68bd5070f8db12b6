import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { hideToast } from './toast';

export const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Registers a mounted sheet or dialog, and calls `onClose` for Android's back button. */
export function useOverlay(onClose: () => void): void {
  const setOverlayCount = use(SetOverlayCountContext);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    // The keyboard and a toast would cover the overlay's controls.
    Keyboard.dismiss();
    hideToast();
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
