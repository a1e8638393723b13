import { PbfWriter } from 'pbf';

import { concatenateChunks } from '@/lib/files/concatenate-chunks';

/** The magic number, no content size and a 2 MB window, as Anki writes them. */
const ZSTD_FRAME_HEADER = Uint8Array.of(0x28, 0xb5, 0x2f, 0xfd, 0x00, 0x58);
const ZSTD_BLOCK_BYTES = 128 * 1024;

/** Wraps `bytes` in uncompressed blocks, as zstd does for a picture. fzstd cannot compress. */
export function encodeZstdFrame(bytes: Uint8Array): Uint8Array {
  const chunks: Uint8Array[] = [ZSTD_FRAME_HEADER];
  const blockCount = Math.max(1, Math.ceil(bytes.length / ZSTD_BLOCK_BYTES));
  for (let index = 0; index < blockCount; index++) {
    const block = bytes.subarray(index * ZSTD_BLOCK_BYTES, (index + 1) * ZSTD_BLOCK_BYTES);
    const header = (block.length << 3) | Number(index === blockCount - 1);
    chunks.push(Uint8Array.of(header, header >> 8, header >> 16), block);
  }
  return concatenateChunks(chunks);
}

export function encodeProtobuf(
  fields: [fieldNumber: number, value: number | string | Uint8Array][],
): Uint8Array {
  const writer = new PbfWriter();
  for (const [fieldNumber, value] of fields) {
    if (typeof value === 'number') writer.writeVarintField(fieldNumber, value);
    else if (typeof value === 'string') writer.writeStringField(fieldNumber, value);
    else writer.writeBytesField(fieldNumber, value);
  }
  return writer.finish();
}
