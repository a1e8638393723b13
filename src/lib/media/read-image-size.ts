import type { ImageSize } from './image-size';

const PNG = { signature: 0x89504e47, widthOffset: 16, heightOffset: 20, headerBytes: 24 };
const JPEG_SIGNATURE = 0xffd8;
/** The baseline, extended and progressive start-of-frame markers. */
const JPEG_FRAME = {
  markers: [0xffc0, 0xffc1, 0xffc2],
  heightOffset: 5,
  widthOffset: 7,
  headerBytes: 9,
};

function readJpegSize(view: DataView): ImageSize | null {
  // Each segment is a two-byte marker followed by its own length.
  for (
    let offset = 2;
    offset + JPEG_FRAME.headerBytes <= view.byteLength;
    offset += 2 + view.getUint16(offset + 2)
  ) {
    if (!JPEG_FRAME.markers.includes(view.getUint16(offset))) continue;
    return {
      width: view.getUint16(offset + JPEG_FRAME.widthOffset),
      height: view.getUint16(offset + JPEG_FRAME.heightOffset),
    };
  }
  return null;
}

export function isJpeg([firstByte = 0, secondByte = 0]: Uint8Array): boolean {
  return ((firstByte << 8) | secondByte) === JPEG_SIGNATURE;
}

/** Reads the header of a PNG or JPEG file. Returns `null` for any other `image`. */
export function readImageSize(image: Uint8Array): ImageSize | null {
  if (image.length < PNG.headerBytes) return null;
  const view = new DataView(image.buffer, image.byteOffset, image.length);
  if (isJpeg(image)) return readJpegSize(view);
  if (view.getUint32(0) !== PNG.signature) return null;
  return { width: view.getUint32(PNG.widthOffset), height: view.getUint32(PNG.heightOffset) };
}
