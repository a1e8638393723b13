import fc from 'fast-check';
import Papa from 'papaparse';

import { buildXlsx, escapeXml, readSections } from '../../../../../test/builders/office-builders';

const NUMBER_ROW = '<row><c><v>1</v></c></row>';

async function readRows(rows, options = {}) {
  const [{ text }] = await readSections('a.xlsx', buildXlsx([{ name: 'A', rows }], options));
  return text.slice(0, -1);
}

function readNumber(value, formatId, { customFormats = '', properties = '' } = {}) {
  const styles = `<numFmts>${customFormats}</numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="${formatId}"/></cellXfs>`;
  return readRows(`<row><c s="1"><v>${value}</v></c></row>`, { styles, properties });
}

test.each([
  ['0.15', 9, '15%'],
  ['45000', 14, '2023-03-15'],
  ['45000', 15, '15-Mar-23'],
  ['0.75', 18, '6:00 PM'],
  ['1234.5', 4, '1,234.50'],
  ['0.30000000000000004', 0, '0.3'],
  ['9780306406157', 0, '9780306406157'],
])('displays %s in the built-in format %i as %s', async (value, formatId, expectedText) => {
  expect(await readNumber(value, formatId)).toBe(expectedText);
});

test.each([
  ['0.0 &quot;mg&quot;', '2.0 mg'],
  ['0;0;0;0;0;0', '2'],
])('displays 2 in the custom format %s as %s', async (pattern, expectedText) => {
  const customFormats = `<numFmt numFmtId="164" formatCode="${pattern}"/>`;

  expect(await readNumber(2, 164, { customFormats })).toBe(expectedText);
});

test('reads dates of the 1904 system', async () => {
  expect(await readNumber(0, 14, { properties: '<workbookPr date1904="1"/>' })).toBe('1904-01-01');
});

test.each([
  ['a formula', '<c><f>1+1</f><v>2</v></c>', '2'],
  ['a boolean', '<c t="b"><v>1</v></c>', 'TRUE'],
  ['digits stored as text', '<c t="str"><v>007</v></c>', '007'],
])('displays %s', async (_, cell, expectedText) => {
  expect(await readRows(`<row>${cell}</row>`)).toBe(expectedText);
});

test.each([
  ['<t>鳥</t><rPh><t>トリ</t></rPh>', '鳥'],
  ['<r><t>m</t></r><r><rPr><vertAlign val="superscript"/></rPr><t>2</t></r>', 'm²'],
])('reads the shared string %s', async (item, expectedText) => {
  const text = await readRows('<row><c t="s"><v>0</v></c></row>', {
    sharedStrings: `<si>${item}</si>`,
  });

  expect(text).toBe(expectedText);
});

test('keeps sparse cells in their columns', async () => {
  const rows =
    '<row><c r="B2"><v>1</v></c><c r="XFD2"><v>2</v></c></row><row><c r="XFD9"><v>3</v></c></row>';

  expect(await readRows(rows)).toBe('1\t2\n\t3');
});

test('lists only visible sheets with content', async () => {
  const workbook = buildXlsx([
    { name: 'Verbs', rows: NUMBER_ROW },
    { name: 'Blank', rows: '' },
    { name: 'Lookup', rows: NUMBER_ROW, state: 'hidden' },
    { name: 'Nouns', rows: NUMBER_ROW },
  ]);

  expect(await readSections('a.xlsx', workbook)).toMatchObject([
    { name: 'Verbs' },
    { name: 'Nouns' },
  ]);
});

test('refuses a shared string that repeats past 5 MB', async () => {
  const sharedStrings = `<si><t>${'a'.repeat(30_000)}</t></si>`;

  const result = readRows('<row><c t="s"><v>0</v></c></row>'.repeat(200), { sharedStrings });

  await expect(result).rejects.toMatchObject({ failure: 'textTooLarge' });
});

test('preserves any grid of text', async () => {
  const fragment = fc.constantFrom('a', '学', '😀', '"', '\t', '\n', ',', '<', '&', ' ');
  const cell = fc.array(fragment, { maxLength: 5 }).map((fragments) => `x${fragments.join('')}x`);

  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(cell, cell), { minLength: 1 }), async (grid) => {
      const buildCell = (text) => `<c><is><t>${escapeXml(text)}</t></is></c>`;

      const text = await readRows(
        grid.map((row) => `<row>${row.map(buildCell).join('')}</row>`).join(''),
      );

      expect(Papa.parse(text, { delimiter: '\t' }).data).toEqual(grid);
    }),
    { seed: 20270109, numRuns: 100 },
  );
});
