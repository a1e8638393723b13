import { useState } from 'react';

import type { ImageSize } from '@/lib/media/image-size';

const DEFAULT_SIZE: ImageSize = { width: 800, height: 500 };

/** A stored file never changes, so an image that was shown before is laid out without a jump. */
const loadedSizes = new Map<string, ImageSize>();

/**
 * Returns the pixel size of `fileName`, or a default until it loads, and the handler of its load
 * event. The caller must remount when `fileName` changes.
 */
export function useImageSize(fileName: string): [ImageSize, (size: ImageSize) => void] {
  const [size, setSize] = useState(() => loadedSizes.get(fileName) ?? DEFAULT_SIZE);

  function recordSize(loadedSize: ImageSize): void {
    // An SVG can declare no size.
    if (loadedSize.width <= 0 || loadedSize.height <= 0) return;
    loadedSizes.set(fileName, loadedSize);
    setSize(loadedSize);
  }

  return [size, recordSize];
}
