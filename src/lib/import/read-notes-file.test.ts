import fc from 'fast-check';
import { zipSync } from 'fflate';

import { NotesFileError } from './read-notes-error';
import {
  buildDocx,
  buildPptx,
  buildWordParagraph,
  buildXlsx,
  readSections,
} from '../../../test/builders/office-builders';

const MEGABYTE = 1024 * 1024;
const DOCX = buildDocx(buildWordParagraph('nido – nest'));

/** Resolves to any error other than a refusal. */
function findUnexpectedError(name, content) {
  return readSections(name, content).then(
    () => undefined,
    (error) => (error instanceof NotesFileError ? undefined : error),
  );
}

test('decodes text without its BOM', async () => {
  expect(await readSections('a.txt', '\uFEFFélève')).toEqual([{ name: '', text: 'élève' }]);
});

test('ignores the case of the extension', async () => {
  expect(await readSections('A.DOCX', DOCX)).toEqual([{ name: '', text: 'nido – nest' }]);
});

test.each([
  ['a.pdf', 'pdf', '%PDF-1.7'],
  ['a.doc', 'legacyWord', 'x'],
  ['a.xls', 'legacyExcel', 'x'],
  ['a.ppt', 'legacyPowerPoint', 'x'],
  ['a.jpg', 'unsupported', new Uint8Array([0xff, 0xd8])],
  ['a.csv', 'notUtf8', Buffer.from('élève', 'latin1')],
  ['a.txt', 'empty', ' \n'],
  ['a.xlsx', 'passwordProtected', new Uint8Array([0xd0, 0xcf, 0x11, 0xe0, 0xa1])],
  ['truncated.docx', 'damaged', DOCX.slice(0, -30)],
  ['other-archive.docx', 'damaged', zipSync({ '../x': new Uint8Array(1) })],
  ['deep.docx', 'damaged', buildDocx('<w:p>'.repeat(10_000))],
])('refuses %s as %s', async (name, failure, content) => {
  await expect(readSections(name, content)).rejects.toMatchObject({ failure });
});

test('accepts a text file of exactly 5 MB', async () => {
  expect(await readSections('a.txt', 'a', 5 * MEGABYTE)).toHaveLength(1);
});

test.each([
  ['a.txt', 5 * MEGABYTE + 1, 'textTooLarge'],
  ['a.docx', 200 * MEGABYTE + 1, 'officeFileTooLarge'],
])('refuses %s of %i bytes', async (name, sizeBytes, failure) => {
  await expect(readSections(name, 'a', sizeBytes)).rejects.toMatchObject({ failure });
});

test('refuses more than 30 MB of XML', async () => {
  const content = Buffer.from(DOCX);
  // The directory stores the unpacked size of an entry 22 bytes before its name.
  content.writeUInt32LE(30 * MEGABYTE, content.lastIndexOf('word/document.xml') - 22);

  await expect(readSections('a.docx', content)).rejects.toMatchObject({
    failure: 'officeXmlTooLarge',
  });
});

test('reads or refuses a document with any corrupted byte', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(DOCX.length - 1), fc.nat(255), async (offset, byte) => {
      const content = DOCX.slice().fill(byte, offset, offset + 1);

      expect(await findUnexpectedError('a.docx', content)).toBeUndefined();
    }),
    { seed: 20270109, numRuns: 300 },
  );
});

test.each([
  ['a.docx', buildDocx, 'p r t pPr numPr numId ilvl outlineLvl tbl tr tc tcPr gridSpan sym oMath'],
  ['a.pptx', (xml) => buildPptx([xml]), 'sp p r t pPr buAutoNum tbl tr tc pic relIds'],
  ['a.xlsx', (rows) => buildXlsx([{ name: 'A', rows }]), 'row c v is t'],
])('reads or refuses %s with arbitrarily nested elements', async (name, buildFile, tagNames) => {
  const tagName = fc.constantFrom(...tagNames.split(' '));
  const value = fc.constantFrom('', '-5', '1', '999999999', '1e999', 'x');
  const token = fc.oneof(
    value,
    tagName.map((tag) => `</${tag}>`),
    fc
      .tuple(tagName, value)
      .map(([tag, text]) => `<${tag} w:val="${text}" lvl="${text}" s="${text}">`),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(token, { minLength: 30 }), async (tokens) => {
      expect(await findUnexpectedError(name, buildFile(tokens.join('')))).toBeUndefined();
    }),
    { seed: 20270109, numRuns: 100 },
  );
});
