export type ImageSize = { width: number; height: number };

const MAX_IMAGE_EDGE_PX = 1600;

const OPAQUE_MIME_TYPES = ['image/heic', 'image/heif', 'image/jpeg'];

/** Returns the largest size with the aspect ratio of `size` that fits inside `bounds`. */
export function fitImageSize(size: ImageSize, bounds: ImageSize): ImageSize {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Shrinks `size` until neither edge exceeds `MAX_IMAGE_EDGE_PX`. It never enlarges. */
export function limitImageSize(size: ImageSize): ImageSize {
  return fitImageSize(size, {
    width: Math.min(size.width, MAX_IMAGE_EDGE_PX),
    height: Math.min(size.height, MAX_IMAGE_EDGE_PX),
  });
}

export function exceedsImageLimit({ width, height }: ImageSize): boolean {
  return Math.max(width, height) > MAX_IMAGE_EDGE_PX;
}

export function canHaveTransparency(mimeType: string = ''): boolean {
  return !OPAQUE_MIME_TYPES.includes(mimeType);
}
