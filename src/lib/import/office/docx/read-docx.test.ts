import fc from 'fast-check';

import { parseNotes } from '@/lib/import/parse-notes';

import {
  buildDocx,
  buildWordImage,
  buildWordParagraph,
  buildWordRun,
  readSections,
} from '../../../../../test/builders/office-builders';

const NUMBERING = ['bullet', 'decimal', 'upperLetter']
  .map(
    (format) => `
      <w:abstractNum w:abstractNumId="${format}">
        <w:lvl w:ilvl="0"><w:numFmt w:val="${format}"/></w:lvl>
        <w:lvl w:ilvl="1"><w:numFmt w:val="${format}"/></w:lvl>
      </w:abstractNum>
      <w:num w:numId="${format}"><w:abstractNumId w:val="${format}"/></w:num>`,
  )
  .join('');

async function readBody(body, options = {}) {
  const [{ text }] = await readSections(
    'a.docx',
    buildDocx(body, { numbering: NUMBERING, ...options }),
  );
  return text;
}

function readRuns(...runs) {
  return readBody(`<w:p>${runs.join('')}</w:p>`);
}

function buildListItem(text, listId, level, properties = '') {
  const numbering = `<w:numPr><w:ilvl w:val="${level}"/><w:numId w:val="${listId}"/></w:numPr>`;
  return buildWordParagraph(text, numbering + properties);
}

function buildRow(texts, properties = '') {
  const cells = texts.map((text) => `<w:tc>${buildWordParagraph(text)}</w:tc>`);
  return `<w:tr><w:trPr>${properties}</w:trPr>${cells.join('')}</w:tr>`;
}

test('finds a heading by the name of its localized style', async () => {
  const styles = '<w:style w:styleId="Titre1"><w:name w:val="heading 1"/></w:style>';

  const text = await readBody(buildWordParagraph('Heart', '<w:pStyle w:val="Titre1"/>'), {
    styles,
  });

  expect(text).toBe('## Heart');
});

test('omits the table of contents', async () => {
  const styles = '<w:style w:styleId="TOC1"><w:name w:val="toc 1"/></w:style>';
  const body = buildWordParagraph('Heart 3', '<w:pStyle w:val="TOC1"/>') + buildWordParagraph('a');

  expect(await readBody(body, { styles })).toBe('a');
});

test('ends a circular chain of styles', async () => {
  const styles = '<w:style w:styleId="A"><w:basedOn w:val="A"/></w:style>';

  expect(await readBody(buildWordParagraph('a', '<w:pStyle w:val="A"/>'), { styles })).toBe('a');
});

test('nests bullets by list level', async () => {
  const body = buildListItem('Signs', 'bullet', 0) + buildListItem('Crackles', 'bullet', 1);

  expect(await readBody(body)).toBe('- Signs\n  - Crackles');
});

test('nests a second list by its indentation', async () => {
  const body =
    buildListItem('Which?', 'decimal', 0) +
    buildListItem('This', 'upperLetter', 0, '<w:ind w:left="1080"/>');

  expect(await readBody(body)).toBe('1. Which?\n  A. This');
});

test('restarts inner numbers under each outer item', async () => {
  const body = [0, 1, 0, 1].map((level) => buildListItem('a', 'decimal', level)).join('');

  expect(await readBody(body)).toBe('1. a\n  1. a\n2. a\n  1. a');
});

test('joins a bold word that is split over runs', async () => {
  const runs = [
    buildWordRun('Dig', '<w:b/>'),
    buildWordRun('oxin ', '<w:b/>'),
    buildWordRun('slows'),
  ];

  expect(await readRuns(...runs)).toBe('**Digoxin** slows');
});

test.each([
  ['deleted text', `<w:del>${buildWordRun('not ')}</w:del>`],
  ['the origin of moved text', `<w:moveFrom>${buildWordRun('not ')}</w:moveFrom>`],
  ['hidden text', buildWordRun('not ', '<w:vanish/>')],
  ['a field code', '<w:r><w:instrText>HYPERLINK</w:instrText></w:r>'],
  ['fallback content', `<mc:Fallback>${buildWordRun('not ')}</mc:Fallback>`],
])('omits %s', async (_, run) => {
  expect(await readRuns(run, `<w:ins>${buildWordRun('safe')}</w:ins>`)).toBe('safe');
});

test.each([
  ['superscript', '10⁹'],
  ['subscript', '10₉'],
])('keeps a %s', async (alignment, expectedText) => {
  const scriptRun = buildWordRun('9', `<w:vertAlign w:val="${alignment}"/>`);

  expect(await readRuns(buildWordRun('10'), scriptRun)).toBe(expectedText);
});

test.each([
  ['Wingdings', 'F0E0', '→'],
  ['Symbol', 'F06D', 'μ'],
  ['Symbol', 'F044', 'Δ'],
  ['Symbol', 'F0AD', '↑'],
  ['Symbol', 'F0B3', '≥'],
])('converts the %s character %s', async (font, code, expectedText) => {
  expect(await readRuns(`<w:r><w:sym w:font="${font}" w:char="${code}"/></w:r>`)).toBe(
    expectedText,
  );
});

test('converts an equation to a formula', async () => {
  const fraction = '<m:f><m:num><m:t>a</m:t></m:num><m:den><m:t>b</m:t></m:den></m:f>';

  expect(await readRuns(`<m:oMath>${fraction}</m:oMath>`)).toBe('\\(\\frac{a}{b}\\)');
});

test('reads a text box once', async () => {
  const textBox = `<w:txbxContent>${buildWordParagraph('Note')}</w:txbxContent>`;

  const text = await readRuns(
    `<w:r><mc:Choice>${textBox}</mc:Choice><mc:Fallback>${textBox}</mc:Fallback></w:r>`,
  );

  expect(text).toBe('Note');
});

test('uses a marked header row', async () => {
  const rows = buildRow(['Drug', 'Class'], '<w:tblHeader/>') + buildRow(['a|b', 'c']);

  expect(await readBody(`<w:tbl>${rows}</w:tbl>`)).toBe(
    '| Drug | Class |\n| --- | --- |\n| a\\|b | c |',
  );
});

test('keeps the first row of a plain glossary as a card', async () => {
  const text = await readBody(
    `<w:tbl>${buildRow(['nido', 'nest'])}${buildRow(['ala', 'wing'])}</w:tbl>`,
  );

  expect(parseNotes(text, 'auto').cards).toMatchObject([{ front: 'nido' }, { front: 'ala' }]);
});

test('repeats a vertically merged cell', async () => {
  const mergedRow = `<w:tr><w:tc><w:tcPr><w:vMerge/></w:tcPr></w:tc><w:tc>${buildWordParagraph('c')}</w:tc></w:tr>`;

  expect(await readBody(`<w:tbl>${buildRow(['a', 'b'])}${mergedRow}</w:tbl>`)).toContain(
    '| a | c |',
  );
});

test.each([
  ['heart.png', '![](media:stored.png)'],
  ['heart.emf', '![](missing.png)'],
])('refers to the image %s as %s', async (name, expectedText) => {
  expect(await readBody(buildWordImage(name), { imageNames: [name] })).toBe(expectedText);
});

test('keeps a blank of underscores as a prompt', async () => {
  const text = await readBody(
    buildWordParagraph('The ____ sets the pace.') + buildWordParagraph('SA node'),
  );

  expect(parseNotes(text, 'auto').cards).toMatchObject([
    { front: 'The ____ sets the pace.', back: 'SA node' },
  ]);
});

test('keeps text literal, however it is split over runs', async () => {
  // prettier-ignore
  const fragment = fc.constantFrom(
    'a', 'é', '学', '😀', '*', '**', '_', '__', '`', '$', '\\', '<b>', '&lt;', '==', '~~', '[a](b)', '[[a]]', '#', ' b',
  );

  await fc.assert(
    fc.asyncProperty(fc.array(fragment, { maxLength: 8 }), async (fragments) => {
      const texts = ['Term – x', ...fragments, 'x'];

      const text = await readRuns(...texts.map((runText) => buildWordRun(runText)));

      expect(parseNotes(text, 'auto').cards).toMatchObject([
        { front: 'Term', back: `x${fragments.join('')}x` },
      ]);
    }),
    { seed: 20270109, numRuns: 200 },
  );
});
