import { formatEquation } from '@/lib/import/office/format-equation';
import {
  formatListItem,
  formatListMarker,
  formatRuns,
  type ListFormat,
  type TextRun,
} from '@/lib/import/office/markdown';
import { convertSymbols } from '@/lib/import/office/symbol-fonts';
import {
  findChild,
  findDescendants,
  parseBoolean,
  parseInteger,
  type XmlElement,
} from '@/lib/import/office/xml';

function getRunKind(baselineOffset: number = 0): TextRun['kind'] {
  if (baselineOffset === 0) return 'plain';
  return baselineOffset > 0 ? 'superscript' : 'subscript';
}

function readRun(run: XmlElement): TextRun {
  if (run.name === 'oMath') return { text: formatEquation(run), kind: 'markup', isBold: false };
  if (run.name === 'br') return { text: '\n', kind: 'plain', isBold: false };
  const properties = findChild(run, 'rPr');
  const symbolFontName = findChild(properties, 'sym')?.attributes.typeface;
  return {
    text: convertSymbols(findChild(run, 't')?.text ?? '', symbolFontName),
    kind: getRunKind(parseInteger(properties?.attributes.baseline)),
    isBold: parseBoolean(properties?.attributes.b),
  };
}

function readParagraph(paragraph: XmlElement): string {
  return formatRuns(findDescendants(paragraph, 'r', 'fld', 'br', 'oMath').map(readRun)).trim();
}

/** Returns the non-empty paragraphs under `parent`, one per line. */
export function readText(parent: XmlElement): string {
  return findDescendants(parent, 'p').map(readParagraph).filter(Boolean).join('\n');
}

/** `scheme` names the numerals and their punctuation, such as "alphaUcPeriod". */
function getListFormat(scheme: string = ''): ListFormat {
  if (scheme.startsWith('arabic')) return 'decimal';
  if (scheme.startsWith('alphaUc')) return 'upperLetter';
  return scheme.startsWith('alphaLc') ? 'lowerLetter' : 'bullet';
}

/** Returns the non-empty paragraphs under `parent` as nested list items. */
export function readListItems(parent: XmlElement): string[] {
  const items: string[] = [];
  let itemCountsByLevel = new Map<number, number>();

  for (const paragraph of findDescendants(parent, 'p')) {
    const text = readParagraph(paragraph);
    if (text === '') continue;
    const level = parseInteger(findChild(paragraph, 'pPr')?.attributes.lvl) ?? 0;
    const numbering = findChild(paragraph, 'pPr', 'buAutoNum')?.attributes;
    const itemCount = numbering ? (itemCountsByLevel.get(level) ?? 0) + 1 : 0;
    const outerCounts = [...itemCountsByLevel].filter(([otherLevel]) => otherLevel < level);
    itemCountsByLevel = new Map([...outerCounts, [level, itemCount]]);

    const itemNumber = (parseInteger(numbering?.startAt) ?? 1) + itemCount - 1;
    const marker = formatListMarker(getListFormat(numbering?.type), itemNumber);
    items.push(formatListItem(text, outerCounts.length, marker));
  }
  return items;
}
