import { formatHeading, formatListItem, formatRuns, joinLines } from '@/lib/import/office/markdown';
import type { OfficePackage } from '@/lib/import/office/office-package';
import type { NotesSection } from '@/lib/import/office/read-office-file';
import { findChild, findDescendants, type XmlElement } from '@/lib/import/office/xml';

import { createListCounter, type CountListItem } from './numbering';
import { readRuns, type RunContext } from './read-runs';
import { readTable } from './read-table';
import { getParagraphFormat } from './styles';

const BLOCK_NAMES = ['p', 'tbl'];
/** A smaller difference in indentation is a misalignment, not a level. */
const MIN_NESTING_TWIPS = 150;

type OutlinePosition = { listId: string | undefined; listLevel: number; indentTwips: number };

type DocumentContext = RunContext & {
  countListItem: CountListItem;
  /** The positions of the last indented paragraph and its ancestors, outermost first. */
  outlinePath: OutlinePosition[];
};

/** Authors nest by list level, and also by indenting a second list or a plain paragraph. */
function isAncestor(ancestor: OutlinePosition, position: OutlinePosition): boolean {
  if (ancestor.listId === position.listId && ancestor.listLevel !== position.listLevel) {
    return ancestor.listLevel < position.listLevel;
  }
  return position.indentTwips - ancestor.indentTwips >= MIN_NESTING_TWIPS;
}

/** Makes `position` the end of `context.outlinePath`, and returns its number of ancestors. */
function pushOutlinePosition(context: DocumentContext, position: OutlinePosition): number {
  const depth = context.outlinePath.findLastIndex((other) => isAncestor(other, position)) + 1;
  context.outlinePath.splice(depth, Infinity, position);
  return depth;
}

function readParagraph(paragraph: XmlElement, context: DocumentContext): string[] {
  const format = getParagraphFormat(paragraph, context.styles);
  const { headingLevel, listId, listLevel } = format;
  if (format.isTableOfContents) return [];

  const text = formatRuns(readRuns(paragraph, context));
  if (text === '') {
    const isDeleted = findChild(paragraph, 'pPr', 'rPr', 'del') !== undefined;
    return isDeleted ? [] : [''];
  }
  if (headingLevel !== undefined) {
    context.outlinePath = [];
    return formatHeading(text, headingLevel);
  }

  const listItem = listId === undefined ? undefined : context.countListItem(listId, listLevel);
  const indentTwips = format.indentTwips ?? listItem?.indentTwips ?? 0;
  if (!listItem && indentTwips < MIN_NESTING_TWIPS) {
    context.outlinePath = [];
    return [text];
  }
  const depth = pushOutlinePosition(context, { listId, listLevel, indentTwips });
  // An outermost plain paragraph has no marker, so only indentation ties it to the line above.
  const baseLevel = context.outlinePath[0]?.listId === undefined ? 1 : 0;
  return [formatListItem(text, baseLevel + depth, listItem?.marker ?? '')];
}

function readNestedBlocks(parent: XmlElement, context: DocumentContext): string[] {
  return findDescendants(parent, ...BLOCK_NAMES).flatMap((block) => readBlock(block, context));
}

function readBlock(block: XmlElement, context: DocumentContext): string[] {
  if (block.name === 'p') {
    const textBoxes = findDescendants(block, 'txbxContent', 'del').filter(
      ({ name }) => name !== 'del',
    );
    return [
      ...readParagraph(block, context),
      ...textBoxes.flatMap((textBox) => readNestedBlocks(textBox, context)),
    ];
  }
  const rows = findDescendants(block, 'tr');
  // A table of one column only draws a frame around ordinary paragraphs.
  const hasColumns = rows.some((row) => findDescendants(row, 'tc').length > 1);
  return hasColumns ? readTable(rows, context) : ['', ...readNestedBlocks(block, context), ''];
}

/** Converts the body of a Word document to one section of Markdown. */
export async function readDocx(
  { readElements, readRelationships, streamElements }: OfficePackage,
  documentPartName: string,
): Promise<NotesSection[]> {
  const relationships = await readRelationships(documentPartName);
  const { byType } = relationships;
  const styles = await readElements(byType.get('styles'), ['style']);
  const numbering = await readElements(byType.get('numbering'), ['abstractNum', 'num']);
  const context: DocumentContext = {
    relationships,
    styles: new Map(styles.map((style) => [style.attributes['w:styleId'] ?? '', style])),
    countListItem: createListCounter(numbering),
    outlinePath: [],
  };

  const blocks: string[][] = [];
  await streamElements(documentPartName, BLOCK_NAMES, (block) =>
    blocks.push(readBlock(block, context)),
  );
  return [{ name: '', text: joinLines(blocks.flat()) }];
}
