import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { openZipArchive } from './zip-archive';
import { createMemoryFile } from '../../../test/fakes/files.fake';

const TEXT = 'nuthatch '.repeat(500);
const DECLARED_SIZE_OFFSET = 24;

function buildArchive(level = 6) {
  return Buffer.from(zipSync({ 'a.txt': [strToU8(TEXT), { level }] }));
}

async function readText(bytes, maxBytes = 10_000) {
  const archive = await openZipArchive(createMemoryFile('a.zip', bytes));
  return Buffer.from(await archive.readEntry('a.txt', { maxBytes })).toString();
}

test.each([0, 6])('reads an entry of compression level %d', async (level) => {
  expect(await readText(buildArchive(level))).toBe(TEXT);
});

test('refuses an entry above maxBytes', async () => {
  await expect(readText(buildArchive(), 4499)).rejects.toMatchObject({ failure: 'tooLarge' });
});

test.each([10, 9000])('refuses an entry with the false size %d', async (sizeBytes) => {
  const bytes = buildArchive();
  bytes.writeUInt32LE(sizeBytes, bytes.indexOf('PK\x01\x02') + DECLARED_SIZE_OFFSET);

  await expect(readText(bytes)).rejects.toMatchObject({ failure: 'damaged' });
});

test('refuses a truncated archive', async () => {
  await expect(readText(buildArchive().subarray(0, -5))).rejects.toMatchObject({
    failure: 'damaged',
  });
});

test('fails only with ArchiveError after any byte is overwritten', async () => {
  const property = fc.asyncProperty(fc.nat(), fc.nat(255), async (index, value) => {
    const bytes = buildArchive();
    bytes[index % bytes.length] = value;

    const errorName = await readText(bytes).then(
      () => null,
      (error) => error.name,
    );

    expect([null, 'ArchiveError']).toContain(errorName);
  });

  await fc.assert(property, { seed: 20270301, numRuns: 400 });
});
