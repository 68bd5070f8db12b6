const TIME_SLICE_MS = 20;

/** Divides one long operation into slices, between which the UI can render. */
export interface TimeSlice {
  isExpired(): boolean;
  /** Yields to the event loop and starts the next slice, if the current one has expired. */
  yieldIfExpired(): Promise<void>;
}

export function yieldToEventLoop(): Promise<void> {
  // React Native runs promises and setImmediate as microtasks, so only a timer yields.
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function startTimeSlice(): TimeSlice {
  let startTime = Date.now();

  function isExpired(): boolean {
    return Date.now() - startTime >= TIME_SLICE_MS;
  }

  async function yieldIfExpired(): Promise<void> {
    if (isExpired()) {
      await yieldToEventLoop();
      startTime = Date.now();
    }
  }

  return { isExpired, yieldIfExpired };
}
