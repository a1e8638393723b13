import { TooManyCardsError } from './import-limits';
import { parseNotes, parseNotesInSteps } from './parse-notes';
import noteCases from '../../../test/fixtures/import-cases/notes.json';
import studyCases from '../../../test/fixtures/import-cases/study-notes.json';
import variationCases from '../../../test/fixtures/import-cases/variations.json';

describe.each([
  ['unchanged', (text) => text],
  ['with CRLF', (text) => text.replace(/\r?\n/g, '\r\n')],
  ['with a BOM', (text) => `\uFEFF${text}`],
])('fixture %s', (_name, transformInput) => {
  test.each(
    [...noteCases, ...studyCases, ...variationCases].map((noteCase) => [noteCase.id, noteCase]),
  )('%s', (_id, { input, format, expectedCards, expectedSkippedCount = Infinity }) => {
    const { cards, skippedLines } = parseNotes(transformInput(input), format);

    expect(cards).toMatchObject(expectedCards);
    expect(skippedLines.length).toBeLessThanOrEqual(expectedSkippedCount);
  });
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

    expect(cards).toMatchObject([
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

    expect(parseNotes(`${card.front}\t${card.back}`, 'auto').cards).toMatchObject([card]);
  });

  test('skips a front of 2,001 characters', () => {
    const text = `${'a'.repeat(2001)} - b`;

    expect(parseNotes(text, 'auto')).toMatchObject({
      cards: [],
      skippedLines: [{ lineNumber: 1, text, reason: 'frontTooLong' }],
    });
  });

  test('skips every line of a card with a back of 4,001 characters', () => {
    const answer = 'b'.repeat(4001);

    expect(parseNotes(`Why?\n${answer}`, 'auto')).toMatchObject({
      cards: [],
      skippedLines: [
        { lineNumber: 1, text: 'Why?', reason: 'backTooLong' },
        { lineNumber: 2, text: answer, reason: 'backTooLong' },
      ],
    });
  });
});

describe('card count', () => {
  test('accepts 50,000 cards', () => {
    expect(parseNotes('a,b\n'.repeat(50_000), 'auto').cards).toHaveLength(50_000);
  });

  test.each([
    ['rows', 'a,"b\n'],
    ['pairs', 'ab - c\n'],
  ])('stops in the first fifth of 5 MB of %s', (_name, line) => {
    let lastProgress = 0;

    expect(() => {
      for (const progress of parseNotesInSteps(''.padEnd(5_000_000, line), 'auto'))
        lastProgress = progress;
    }).toThrow(TooManyCardsError);
    expect(lastProgress).toBeLessThan(0.2);
  });
});

describe('title', () => {
  test.each([
    ['a short first line', 'Garden birds\n\nMolt - to swap feathers', 'Garden birds'],
    ['the only top heading', '# Birds\n## Molt\nTo swap feathers\n## Clutch\nEggs', 'Birds'],
    ['front matter', '---\ntitle: "Birds"\n---\nMolt - to swap feathers', 'Birds'],
    ['a row above a table', 'Birds;;\nTerm;Meaning;\nmolt;to swap feathers;', 'Birds'],
    ['no heading that has a peer', '## Molt\nTo swap feathers\n## Clutch\nEggs', null],
    ['no sentence', 'We met late.\n\nMolt - to swap feathers', null],
  ])('is taken from %s', (_name, text, expectedTitle) => {
    expect(parseNotes(text, 'auto').title).toBe(expectedTitle);
  });

  test('is no field of the course', () => {
    const text = `Office: Room 12\n# Owls\n${'- Barn owl: a pale night bird\n'.repeat(40)}`;

    expect(parseNotes(text, 'auto').title).toBeNull();
  });

  test('is not reported as skipped', () => {
    expect(parseNotes('Garden birds\n\nMolt - to swap feathers', 'auto').skippedLines).toEqual([]);
  });
});

test.each([
  ['a question', 'Title\n\nWhy?\nBecause\nof rain', { startIndex: 2, endIndex: 5 }],
  ['a parent', '\n- Owl\n  - Hunts\n  - Hoots', { startIndex: 1, endIndex: 4 }],
  ['a quoted cell', 'Front,Back\nowl,"hunts\nhoots"', { startIndex: 1, endIndex: 3 }],
])('gives the line range of %s', (_name, text, expectedRange) => {
  expect(parseNotes(text, 'auto').cards[0].lineRange).toEqual(expectedRange);
});

test.each([
  ['items', '9. Signal\n10. Turn', 'auto', [9, 10]],
  ['referenced verses', '23:5 Thou preparest a table. 23:6 Surely goodness.', 'auto', [5, 6]],
  ['numbered verses', 'Psalm 23\n5 Thou preparest.\n6 Surely goodness.', 'auto', [5, 6]],
  ['parts', 'The rain falls\n\nThe wind blows', 'verse', [1, 2]],
])('gives %s their sequenceNumber', (_name, text, format, expectedNumbers) => {
  const { cards } = parseNotes(text, format);

  expect(cards.map(({ sequenceNumber }) => sequenceNumber)).toEqual(expectedNumbers);
});

test('reports progress in ascending order', () => {
  const fractions = [...parseNotesInSteps('- Owl\n  - Hunts at night\n'.repeat(500), 'auto')];

  expect(fractions.length).toBeGreaterThan(20);
  expect(
    fractions.filter((fraction, index) => fraction < fractions[index - 1] || fraction > 1),
  ).toEqual([]);
});
