import { decodeNotesFile } from './decode-notes-file';

test('decodes UTF-8 without its BOM', () => {
  expect(decodeNotesFile(Buffer.from('\uFEFFcafé - 咖啡'))).toEqual({
    status: 'ok',
    text: 'café - 咖啡',
  });
});

test.each([
  ['Latin-1 text', 'notUtf8', Buffer.from('café - coffee', 'latin1')],
  ['UTF-16 text with a BOM', 'notUtf8', Buffer.from('\uFEFFuno\t一', 'utf16le')],
  ['UTF-16 text without a BOM', 'notUtf8', Buffer.from('uno\tone', 'utf16le')],
  ['a PNG image', 'binary', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
  ['a PDF document', 'binary', Buffer.from('%PDF-1.7\n%âãÏÓ\n', 'latin1')],
  ['a file over 5 MB', 'tooLarge', Buffer.alloc(5_242_881, 'a')],
])('reports %s as %s', (_name, status, bytes) => {
  expect(decodeNotesFile(bytes)).toEqual({ status });
});
