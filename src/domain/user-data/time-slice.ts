const TIME_SLICE_MS = 20;

/** Divides one long operation into slices, between which the interface can draw. */
export interface TimeSlice {
  isExpired(): boolean;
  /** Gives the event loop a turn and starts the next slice, if the current one has expired. */
  yieldIfExpired(): Promise<void>;
}

export function startTimeSlice(): TimeSlice {
  let startTime = Date.now();

  function isExpired(): boolean {
    return Date.now() - startTime >= TIME_SLICE_MS;
  }

  async function yieldIfExpired(): Promise<void> {
    if (isExpired()) {
      // React Native runs promises and setImmediate as microtasks, so only a timer yields.
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      startTime = Date.now();
    }
  }

  return { isExpired, yieldIfExpired };
}
