const REVERSED_POLYNOMIAL = 0xedb88320;
const SLICE_BYTES = 256 * 1024;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
    crc = (crc >>> 1) ^ (crc & 1 ? REVERSED_POLYNOMIAL : 0);
  }
  return crc;
});

function updateCrc(initialCrc: number, bytes: Uint8Array, table: Int32Array): number {
  let crc = initialCrc;
  for (let index = 0, { length } = bytes; index < length; index++) {
    crc = table[(crc ^ bytes[index]!) & 0xff]! ^ (crc >>> 8);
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
    crc = updateCrc(crc, bytes.subarray(offset, offset + SLICE_BYTES), CRC_TABLE);
  }
  return ~crc >>> 0;
}
