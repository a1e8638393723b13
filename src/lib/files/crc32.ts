const REVERSED_POLYNOMIAL = 0xedb88320;
const SLICE_BYTES = 256 * 1024;
const WORD_BYTES = 4;

/** Maps each byte to its remainder after `bitCount` steps of the division. */
function buildCrcTable(bitCount: number): Int32Array {
  return Int32Array.from({ length: 256 }, (_, byte) => {
    let crc = byte;
    for (let bitIndex = 0; bitIndex < bitCount; bitIndex++) {
      crc = (crc >>> 1) ^ (crc & 1 ? REVERSED_POLYNOMIAL : 0);
    }
    return crc;
  });
}

const CRC_TABLES = [
  buildCrcTable(8),
  buildCrcTable(16),
  buildCrcTable(24),
  buildCrcTable(32),
] as const;

/** Uses the slicing-by-4 algorithm, because each iteration is slow without a JIT. */
function updateCrc(initialCrc: number, bytes: Uint8Array): number {
  const [table8, table16, table24, table32] = CRC_TABLES;
  const wordCount = Math.floor(bytes.length / WORD_BYTES);
  // The copy aligns the words. Every supported processor is little-endian.
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, wordCount);
  let crc = initialCrc;
  for (let index = 0; index < wordCount; index++) {
    crc ^= words[index]!;
    crc =
      table32[crc & 0xff]! ^
      table24[(crc >>> 8) & 0xff]! ^
      table16[(crc >>> 16) & 0xff]! ^
      table8[crc >>> 24]!;
  }
  for (const byte of bytes.subarray(wordCount * WORD_BYTES)) {
    crc = table8[(crc ^ byte) & 0xff]! ^ (crc >>> 8);
  }
  return crc;
}

/** Returns the checksum that ZIP stores. `onProgress` is awaited before each slice of `bytes`. */
export async function calculateCrc32(
  bytes: Uint8Array,
  onProgress?: (fraction: number) => Promise<void>,
): Promise<number> {
  let crc = ~0;
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    await onProgress?.(offset / bytes.length);
    crc = updateCrc(crc, bytes.subarray(offset, offset + SLICE_BYTES));
  }
  return ~crc >>> 0;
}
