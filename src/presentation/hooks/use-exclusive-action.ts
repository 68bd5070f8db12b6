import { useRef, useState } from 'react';

/**
 * Returns a function that runs `action` unless it is already running, so that a double tap acts
 * once, and whether it is running. `action` must handle its own errors.
 */
export function useExclusiveAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): [(...args: Args) => void, boolean] {
  const [isRunning, setIsRunning] = useState(false);
  // The state alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  function runAction(...args: Args): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    void action(...args).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return [runAction, isRunning];
}
