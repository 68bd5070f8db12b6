import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

function WakeLock(): null {
  // Releasing the lock rejects when the Android activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Holds the wake lock only while the screen is focused, since covered screens stay mounted. */
export function KeepScreenAwake(): ReactNode {
  return useIsFocused() && <WakeLock />;
}
