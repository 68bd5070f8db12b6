import { File, Paths } from 'expo-file-system';
import type { ImageResult, SaveOptions } from 'expo-image-manipulator';

import type { ImageSize } from '@domain/ports/photo-storage';

// Replaces expo-image-manipulator on top of the in-memory file system of jest-expo. An image file
// contains the JSON of its upright size, and a saved one also that of its format and compression.

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** The contexts and images that still hold native memory. */
export const unreleasedObjects = new Set<object>();

class FakeSharedObject {
  constructor() {
    unreleasedObjects.add(this);
  }

  release(): void {
    unreleasedObjects.delete(this);
  }
}

class FakeImageRef extends FakeSharedObject {
  readonly width: number;
  readonly height: number;

  constructor({ width, height }: ImageSize) {
    super();
    this.width = width;
    this.height = height;
  }

  async saveAsync({ format, compress, base64 }: SaveOptions): Promise<ImageResult> {
    const { width, height } = this;
    const file = new File(Paths.cache, `manipulated.${String(format)}`);
    file.write(JSON.stringify({ width, height, format, compress }));
    return { uri: file.uri, width, height, ...(base64 && { base64: await file.base64() }) };
  }
}

class FakeContext extends FakeSharedObject {
  private readonly sourceUri: string;
  private targetSize: Partial<ImageSize> = {};

  constructor(sourceUri: string) {
    super();
    this.sourceUri = sourceUri;
  }

  resize(targetSize: Partial<ImageSize>): this {
    this.targetSize = targetSize;
    return this;
  }

  /** Like the native module, enlarges a small image and stretches to two given dimensions. */
  async renderAsync(): Promise<FakeImageRef> {
    const source = (await new File(this.sourceUri).json()) as ImageSize;
    const { width, height } = this.targetSize;
    return new FakeImageRef({
      width: width ?? Math.floor((source.width * (height ?? source.height)) / source.height),
      height: height ?? Math.floor((source.height * (width ?? source.width)) / source.width),
    });
  }
}

export const ImageManipulator = {
  manipulate: (sourceUri: string): FakeContext => new FakeContext(sourceUri),
};
