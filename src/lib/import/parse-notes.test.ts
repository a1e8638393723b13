import fc from 'fast-check';

import { parseNotes } from './parse-notes';
import { NOTE_FORMATS } from './types';
import noteCases from '../../../test/fixtures/import-cases/notes.json';
import variationCases from '../../../test/fixtures/import-cases/variations.json';

describe.each([
  ['unchanged', (text) => text],
  ['with CRLF', (text) => text.replace(/\r?\n/g, '\r\n')],
  ['with a BOM', (text) => `\uFEFF${text}`],
])('fixture %s', (_name, transformInput) => {
  test.each([...noteCases, ...variationCases].map((noteCase) => [noteCase.id, noteCase]))(
    '%s',
    (_id, { input, format, expectedCards, expectedSkippedCount }) => {
      const { cards, skippedLines } = parseNotes(transformInput(input), format);

      expect(cards).toEqual(expectedCards);
      expect(skippedLines).toHaveLength(expectedSkippedCount);
    },
  );
});

describe.each([
  ['commas', ','],
  ['semicolons', ';'],
  ['tabs', '\t'],
])('table saved with %s', (_name, delimiter) => {
  test.each([
    ['no header', 'uno|one\ndos|two'],
    ['an upper-case header', 'FRONT|BACK\nuno|one\ndos|two'],
    ['blank lines', '\nFront|Back\n\nuno|one\n\n\ndos|two\n'],
    ['rows of empty cells', '|\nFront|Back\nuno|one\n|\ndos|two\n|'],
    ['a title above the header', 'Spanish: week 1\nFront|Back\nuno|one\ndos|two'],
    ['a padded title above the header', 'Spanish|\n|\nFront|Back\nuno|one\ndos|two'],
    ['a title without a header', 'Spanish\n\nuno|one\ndos|two'],
    ['trailing empty columns', 'Front|Back||\nuno|one||\ndos|two||'],
    ['every cell quoted', '"Front"|"Back"\n"uno"|"one"\n"dos"|"two"'],
    ['spaces around cells', 'Front | Back\nuno | one\ndos | two'],
    ['a separator declaration', 'sep=|\nuno|one\ndos|two'],
    ['a code fence', '```\nFront|Back\nuno|one\ndos|two\n```'],
  ])('gives the same cards with %s', (_variant, template) => {
    const { cards } = parseNotes(template.replaceAll('|', delimiter), 'auto');

    expect(cards).toEqual([
      { front: 'uno', back: 'one' },
      { front: 'dos', back: 'two' },
    ]);
  });
});

describe('skipped lines', () => {
  test('counts blank lines in the line number', () => {
    const { skippedLines } = parseNotes('ion - charged atom\r\n\r\n  Revise this ', 'auto');

    expect(skippedLines).toEqual([{ lineNumber: 3, text: 'Revise this', reason: 'unrecognized' }]);
  });

  test('counts the lines of a quoted cell in the line number', () => {
    const { skippedLines } = parseNotes('Front,Back\nuno,"one\nsingle"\n,two', 'auto');

    expect(skippedLines).toEqual([{ lineNumber: 4, text: ',two', reason: 'emptyFront' }]);
  });

  test('reports rows with different column counts as unevenColumns', () => {
    const { skippedLines } = parseNotes('uno,one\ndos,two,deux\ntres,three', 'auto');

    expect(skippedLines[1]).toEqual({
      lineNumber: 2,
      text: 'dos,two,deux',
      reason: 'unevenColumns',
    });
  });

  test('reports a line once when it has two overlong verses', () => {
    const text = `[1] Short. [2] ${'a'.repeat(4001)} [3] ${'b'.repeat(4001)}`;

    expect(parseNotes(text, 'auto').skippedLines).toEqual([
      { lineNumber: 1, text, reason: 'backTooLong' },
    ]);
  });
});

describe('card length', () => {
  test('accepts a card at both limits', () => {
    const card = { front: 'a'.repeat(2000), back: 'b'.repeat(4000) };

    expect(parseNotes(`${card.front}\t${card.back}`, 'auto').cards).toEqual([card]);
  });

  test('skips a front of 2,001 characters', () => {
    const text = `${'a'.repeat(2001)} - b`;

    expect(parseNotes(text, 'auto')).toEqual({
      cards: [],
      skippedLines: [{ lineNumber: 1, text, reason: 'frontTooLong' }],
    });
  });

  test('skips every line of a card with a back of 4,001 characters', () => {
    const answer = 'b'.repeat(4001);

    expect(parseNotes(`Why?\n${answer}`, 'auto')).toEqual({
      cards: [],
      skippedLines: [
        { lineNumber: 1, text: 'Why?', reason: 'backTooLong' },
        { lineNumber: 2, text: answer, reason: 'backTooLong' },
      ],
    });
  });
});

describe.each(NOTE_FORMATS)('format %s', (format) => {
  const propertyOptions = { seed: 20270109, numRuns: 1000 };
  // prettier-ignore
  const prefixes = [
    '', '', '1. ', '2) ', '1 ', '2 ', '[3] ', '²', '3:16 ', 'John 3:17 ', 'Q: ', 'A: ', 'Answer: ',
    '- ', '## ', '**', '"', '\t', ',', ': ', '| ',
  ];
  // prettier-ignore
  const suffixes = [
    '', '', '.', '?', '? b', ':', ': b', ' - b', ' = b', '\tb', ',b', ', b', ';b', ',"b', '"', '**',
    ' | b |', ' 2 B', ' 3:17', ' 3:17 b', ' 23',
  ];

  test('returns an empty result for blank text', () => {
    expect(parseNotes(' \n\t\n', format)).toEqual({ cards: [], skippedLines: [] });
  });

  test('never throws', () => {
    const fragment = fc.oneof(
      fc.constantFrom(...prefixes, ...suffixes, '#html:true\n', 'sep=;\n', '|-|-|', '```'),
      fc.constantFrom('\n', '\r'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );

    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 40, size: 'max' }), (fragments) => {
        expect(() => parseNotes(fragments.join(''), format)).not.toThrow();
      }),
      propertyOptions,
    );
  });

  test('keeps the text of every line in a card or in skippedLines', () => {
    const lineParts = fc.tuple(
      fc.constantFrom(...prefixes),
      fc.constantFrom('Id', 'id'),
      fc.constantFrom(...suffixes),
      fc.constantFrom('\n', '\n\n'),
    );

    fc.assert(
      fc.property(fc.array(lineParts, { maxLength: 10 }), (lines) => {
        const identifiers = lines.map(([, stem], index) => `${stem}${'KLMNOPQRST'[index]}x`);
        const text = lines
          .map(([prefix, , suffix, ending], index) => prefix + identifiers[index] + suffix + ending)
          .join('');

        const output = JSON.stringify(parseNotes(text, format));

        expect(identifiers.filter((identifier) => !output.includes(identifier))).toEqual([]);
      }),
      propertyOptions,
    );
  });
});
