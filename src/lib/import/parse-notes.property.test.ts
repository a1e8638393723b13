import fc from 'fast-check';

import { parseNotes } from './parse-notes';
import { NOTE_FORMATS } from './types';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 500 };
// prettier-ignore
const PREFIXES = [
  '', '', '', '1. ', '2) ', '1 ', '2 ', '[3] ', '²', '3:16 ', 'John 3:17 ', 'Q: ', 'A: ', 'Answer: ',
  '- ', '  - ', '    - ', 'o\t', 'A. ', 'B. ', 'a) ', 'b) ', '- [x] ', '- [ ] ', '> ', '**', '"', '\t', ',',
  ': ', '| ',
];
// prettier-ignore
const SUFFIXES = [
  '', '', '.', '?', '? b', ':', ': b', ' - b', ' = b', '\tb', ',b', ', b', ';b', ',"b', '"', ' → b',
  ' | b |', ' 2 B', ' 3:17', ' 3:17 b', ' 23', ' is a b.', ' {{c1::b}}', ' $b$', ' ____',
];
// prettier-ignore
const BLOCK_SYNTAX = [
  '#html:true\n', 'sep=;\n', '|-|-|', '```', '$$', '---', '## ', 'Answers', '<sup>', '</sup>', '[[', ']]',
  '![](media:a.png)', '\\(', '\\)', '`', '==', '<!--', '\uFDD2',
];

const anyText = fc
  .array(
    fc.oneof(
      fc.constantFrom(...PREFIXES, ...SUFFIXES),
      fc.constantFrom(...BLOCK_SYNTAX),
      fc.constantFrom('\n', '\r'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    ),
    { maxLength: 40, size: 'max' },
  )
  .map((fragments) => fragments.join(''));

const identifiedLines = fc
  .array(
    fc.tuple(
      fc.constantFrom(...PREFIXES),
      fc.constantFrom('Id', 'id'),
      fc.constantFrom(...SUFFIXES),
      fc.constantFrom('\n', '\n', '\n\n'),
    ),
    { maxLength: 10 },
  )
  .map((lines) =>
    lines.map(([prefix, stem, suffix, ending], index) => {
      const identifier = `${stem}${'KLMNOPQRST'[index]}x`;
      return { identifier, source: prefix + identifier + suffix + ending };
    }),
  );

describe.each(NOTE_FORMATS)('format %s', (format) => {
  test('returns an empty result for blank text', () => {
    expect(parseNotes(' \n\t\n', format)).toMatchObject({ cards: [], skippedLines: [] });
  });

  test('never throws below the card limit', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(() => parseNotes(text, format)).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps the text of every line in a card, the title or skippedLines', () => {
    fc.assert(
      fc.property(identifiedLines, (lines) => {
        const { cards, title, skippedLines } = parseNotes(
          lines.map(({ source }) => source).join(''),
          format,
        );

        const output = JSON.stringify([cards, title, skippedLines]);
        expect(lines.filter(({ identifier }) => !output.includes(identifier))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
