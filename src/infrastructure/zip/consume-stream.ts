import type JSZip from 'jszip';

import type { TimeSlice } from '@domain/user-data/time-slice';

interface StreamHandlers {
  onChunk(chunk: Uint8Array, metadata: JSZip.JSZipMetadata): void;
  /** Converts an error of the stream itself. Errors thrown by `onChunk` pass through unchanged. */
  mapError?(error: Error): Error;
}

/** Runs `stream` to its end, pausing it whenever `timeSlice` expires. */
export function consumeStream(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  timeSlice: TimeSlice,
  handlers: StreamHandlers,
): Promise<void> {
  return new Promise((resolve, reject) => {
    // A paused stream still emits the chunks that it has already produced.
    let status: 'flowing' | 'paused' | 'failed' = 'flowing';

    function resumeStream(): void {
      if (status === 'paused') {
        status = 'flowing';
        stream.resume();
      }
    }

    function handleChunk(chunk: Uint8Array, metadata: JSZip.JSZipMetadata): void {
      if (status === 'failed') {
        return;
      }
      try {
        handlers.onChunk(chunk, metadata);
      } catch (error) {
        status = 'failed';
        stream.pause();
        reject(error);
      }
      if (status === 'flowing' && timeSlice.isExpired()) {
        status = 'paused';
        stream.pause();
        void timeSlice.yieldIfExpired().then(resumeStream);
      }
    }

    stream
      .on('data', handleChunk)
      .on('error', (error) => reject(handlers.mapError?.(error) ?? error))
      .on('end', () => resolve())
      .resume();
  });
}
