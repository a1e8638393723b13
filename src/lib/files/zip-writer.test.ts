import { unzipSync } from 'fflate';

import * as crc32 from './crc32';
import { openZipArchive } from './zip-archive';
import { createZipWriter } from './zip-writer';

/** Returns a `ReadableFile` over the written chunks, which are never joined in memory. */
async function writeArchive(entries) {
  const chunks = [];
  let sizeBytes = 0;
  const writer = createZipWriter((bytes) => {
    chunks.push({ offset: sizeBytes, bytes });
    sizeBytes += bytes.length;
  });
  for (const [name, bytes] of entries) await writer.addEntry(name, bytes);
  await writer.writeDirectory();

  async function readBytes(startOffset = 0, endOffset = sizeBytes) {
    const slices = chunks
      .filter(({ offset, bytes }) => offset < endOffset && offset + bytes.length > startOffset)
      .map(({ offset, bytes }) =>
        bytes.subarray(Math.max(0, startOffset - offset), endOffset - offset),
      );
    return new Uint8Array(Buffer.concat(slices));
  }
  return { name: 'a.zip', sizeBytes, readBytes };
}

afterEach(() => jest.restoreAllMocks());

test('calculates the standard check value of CRC-32', async () => {
  expect(await crc32.calculateCrc32(Buffer.from('123456789'))).toBe(0xcbf43926);
});

test('writes an archive that fflate reads', async () => {
  const file = await writeArchive([['media/é.png', Uint8Array.of(1, 2)]]);

  expect(unzipSync(await file.readBytes())).toEqual({ 'media/é.png': Uint8Array.of(1, 2) });
});

test('writes more than 65,535 entries', async () => {
  const entries = Array.from({ length: 65_540 }, (_, index) => [String(index), Uint8Array.of(1)]);

  const file = await writeArchive(entries);

  expect(Object.keys(unzipSync(await file.readBytes()))).toHaveLength(65_540);
});

test('writes an entry beyond 4 GB', async () => {
  jest.spyOn(crc32, 'calculateCrc32').mockResolvedValue(0);
  const filler = new Uint8Array(2 ** 24);
  const fillerEntries = Array.from({ length: 257 }, (_, index) => [String(index), filler]);

  const archive = await openZipArchive(
    await writeArchive([...fillerEntries, ['last', Uint8Array.of(9)]]),
  );

  expect(await archive.readEntry('last', { maxBytes: 1 })).toEqual(Uint8Array.of(9));
});
