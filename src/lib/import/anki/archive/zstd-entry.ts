import { Decompress } from 'fzstd';

import type { ReadOptions, ZipArchive } from '@/lib/files/zip-archive';
import { BYTES_PER_MEGABYTE } from '@/lib/limits';

import { AnkiError } from '../anki-error';

/** The limit of the reference decoder. */
const MAX_WINDOW_BYTES = 128 * BYTES_PER_MEGABYTE;

// The frame header follows section 3.1.1.1 of RFC 8878.
const DESCRIPTOR_OFFSET = 4;
const WINDOW_OFFSET = 5;
const SINGLE_SEGMENT_FLAG = 0x20;
const MAX_BLOCK_BYTES = 128 * 1024;

/** Returns the size of the buffer that the frame's header asks the decoder to allocate. */
function readWindowBytes(frame: Uint8Array): number {
  const [descriptor = 0, ...fields] = frame.subarray(DESCRIPTOR_OFFSET, DESCRIPTOR_OFFSET + 9);
  if (!(descriptor & SINGLE_SEGMENT_FLAG)) return 2 ** (10 + ((fields[0] ?? 0) >> 3));
  const contentSizeField = fields.slice(0, 2 ** (descriptor >> 6));
  return contentSizeField.reduceRight((total, byte) => total * 256 + byte, 0);
}

/**
 * Returns `frame` with a window just large enough for `maxBytes` of content. Anki declares 2 MB for
 * every file, which the decoder would allocate per file and shift per block.
 */
function limitWindow(frame: Uint8Array, maxBytes: number): Uint8Array {
  const windowBytes = readWindowBytes(frame);
  if (windowBytes > MAX_WINDOW_BYTES) {
    throw new AnkiError('damaged', `windowBytes ${windowBytes} exceeds ${MAX_WINDOW_BYTES}`);
  }
  const exponent = Math.ceil(Math.log2(Math.max(maxBytes, MAX_BLOCK_BYTES)));
  const isSingleSegment = ((frame[DESCRIPTOR_OFFSET] ?? 0) & SINGLE_SEGMENT_FLAG) !== 0;
  if (isSingleSegment || windowBytes <= 2 ** exponent) return frame;

  const limitedFrame = frame.slice();
  limitedFrame[WINDOW_OFFSET] = (exponent - 10) << 3;
  return limitedFrame;
}

/** Like `streamEntry`, for an entry whose data is also zstd-compressed. */
export async function streamZstdEntry(
  zip: ZipArchive,
  name: string,
  options: ReadOptions,
  onChunk: (chunk: Uint8Array) => void,
): Promise<void> {
  let unpackedBytes = 0;
  const decompressor = new Decompress((chunk) => {
    unpackedBytes += chunk.length;
    if (unpackedBytes > options.maxBytes) {
      throw new AnkiError('tooLarge', `entry "${name}" exceeds maxBytes ${options.maxBytes}`);
    }
    if (chunk.length > 0) onChunk(chunk);
  });

  let isFirstChunk = true;
  // `maxBytes` limits only the content, since a frame can be larger than what it holds.
  await zip.streamEntry(name, { ...options, maxBytes: Infinity }, (packedChunk) => {
    decompressor.push(isFirstChunk ? limitWindow(packedChunk, options.maxBytes) : packedChunk);
    isFirstChunk = false;
  });
  decompressor.push(new Uint8Array(), true);
}
