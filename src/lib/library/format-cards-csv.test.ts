import fc from 'fast-check';

import { parseNotes } from '@/lib/import/parse-notes';

import { formatCsvHeader, formatCsvRecords } from './format-cards-csv';

function formatCardsCsv(notes, hasTopic = false) {
  return formatCsvHeader(hasTopic) + formatCsvRecords(notes, hasTopic);
}

test('writes a CRLF-separated table after a BOM', () => {
  expect(formatCardsCsv([{ front: 'uno', back: 'one' }])).toBe('\uFEFFFront,Back\r\nuno,one\r\n');
});

test.each([
  ['=1+1', `"'=1+1"`],
  ['+44', `"'+44"`],
  ['- a\n- b', `"'- a\n- b"`],
  ['@name', `"'@name"`],
  ["''=1", `"'''=1"`],
  ['\t\u200B=1', `"'=1"`],
  ["'tis", "'tis"],
  ['if x:\n    y', '"if x:\n    y"'],
  ['\t=1\n2', `"'=1\n2"`],
  ['a;b', '"a;b"'],
  ['a\tb', '"a\tb"'],
  ['12" ruler', '"12"" ruler"'],
])('writes the text %j as the cell %j', (back, expectedCell) => {
  const [, row] = formatCardsCsv([{ front: 'x', back }]).split('\r\n');

  expect(row).toBe(`x,${expectedCell}`);
});

test('round-trips through parseNotes', () => {
  // prettier-ignore
  const fragment = fc.constantFrom(
    'a', 'É', '学', '😀', 'Front', 'Back', '1. ', '3:16 ', '?', ' - ', ': ', ' ', '\t', '\n', '\n', '"',
    "'", ',', ';', '#', '#html:true', 'sep=;', '|', '|-|-|', '```', '**', '<br>', '=', '+', '-', '@',
  );
  const cell = fc.array(fragment, { maxLength: 6 }).map((fragments) => fragments.join('').trim());
  const card = fc.record({ front: cell.filter((text) => text !== ''), back: cell });

  fc.assert(
    fc.property(fc.array(card), (cards) => {
      expect(parseNotes(formatCardsCsv(cards), 'auto')).toMatchObject({ cards, skippedLines: [] });
    }),
    { seed: 20270109, numRuns: 1000 },
  );
});

test('round-trips a cloze note with a topic', () => {
  const notes = [{ front: '{{c1::if}} x:', back: '  a\n    b', topic: 'Python' }];

  expect(parseNotes(formatCardsCsv(notes, true), 'auto').cards).toMatchObject(notes);
});
