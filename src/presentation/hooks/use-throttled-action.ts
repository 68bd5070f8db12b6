import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Returns a function that runs `action` for the first tap of a double tap only. A list shares one
 * between its remove buttons, because the second tap lands on the row that moves up.
 */
export function useThrottledAction<Args extends unknown[]>(
  action: (...args: Args) => void,
): (...args: Args) => void {
  const lastRunTimeRef = useRef(-Infinity);
  return (...args) => {
    if (performance.now() - lastRunTimeRef.current >= DOUBLE_TAP_INTERVAL_MS) {
      lastRunTimeRef.current = performance.now();
      action(...args);
    }
  };
}
