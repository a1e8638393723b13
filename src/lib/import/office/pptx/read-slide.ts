import { formatTable } from '@/lib/import/office/markdown';
import type { OfficePackage } from '@/lib/import/office/office-package';
import {
  findChild,
  findDescendants,
  parseBoolean,
  parseInteger,
  type XmlElement,
} from '@/lib/import/office/xml';

import { readListItems, readText } from './read-text-body';

export type Slide = {
  title: string;
  isTitleSlide: boolean;
  subtitleItems: string[];
  listItems: string[];
  tableLines: string[];
  /** An image that is linked instead of embedded has no part name. */
  imagePartNames: (string | undefined)[];
};

const MAX_TITLE_LENGTH = 80;
const TITLE_TYPES = ['title', 'ctrTitle'];
/** Titles, and the date, footer, header and slide number that every slide repeats. */
const NON_BODY_TYPES = [...TITLE_TYPES, 'subTitle', 'dt', 'ftr', 'hdr', 'sldNum'];

function getPlaceholderType(shape: XmlElement): string {
  return findChild(shape, 'nvSpPr', 'nvPr', 'ph')?.attributes.type ?? 'body';
}

/** A placeholder that inherits its position from the layout counts as lowest. */
function getTopOffset(shape: XmlElement): number {
  const offset = findChild(shape, 'spPr', 'xfrm', 'off');
  return parseInteger(offset?.attributes.y) ?? Number.MAX_SAFE_INTEGER;
}

/** Finds a title that the author typed into a plain text box: one short line above all others. */
function findTitleBox(shapes: XmlElement[]): XmlElement | undefined {
  const [topShape] = shapes
    .filter((shape) => readText(shape) !== '')
    .sort((first, second) => getTopOffset(first) - getTopOffset(second));
  const text = topShape ? readText(topShape) : '';
  return text.length <= MAX_TITLE_LENGTH && !text.includes('\n') ? topShape : undefined;
}

function readTable(table: XmlElement): string[] {
  const rowTexts: string[][] = [];
  for (const row of findDescendants(table, 'tr')) {
    const texts = findDescendants(row, 'tc').map((cell, index) =>
      parseBoolean(cell.attributes.vMerge) ? (rowTexts.at(-1)?.[index] ?? '') : readText(cell),
    );
    rowTexts.push(texts);
  }
  return formatTable(rowTexts, parseBoolean(findChild(table, 'tblPr')?.attributes.firstRow));
}

export async function readSlide(
  { readElements, readRelationships }: OfficePackage,
  slidePartName: string,
): Promise<Slide> {
  const { byId } = await readRelationships(slidePartName);
  const elements = await readElements(slidePartName, ['sp', 'tbl', 'pic', 'relIds']);
  const listElements = (name: string): XmlElement[] =>
    elements.filter((element) => element.name === name);
  const shapes = listElements('sp');
  const listPlaceholders = (types: string[]): XmlElement[] =>
    shapes.filter((shape) => types.includes(getPlaceholderType(shape)));

  const bodyShapes = shapes.filter((shape) => !NON_BODY_TYPES.includes(getPlaceholderType(shape)));
  const placeholderTitle = listPlaceholders(TITLE_TYPES).map(readText).join(' ').trim();
  const titleBox = placeholderTitle === '' ? findTitleBox(bodyShapes) : undefined;
  const textBodies = bodyShapes.filter((shape) => shape !== titleBox);
  // The text of a SmartArt diagram is in a part of its own.
  for (const { attributes } of listElements('relIds')) {
    textBodies.push(...(await readElements(byId.get(attributes['r:dm']), ['ptLst'])));
  }

  return {
    title: titleBox ? readText(titleBox) : placeholderTitle,
    isTitleSlide: listPlaceholders(['ctrTitle', 'subTitle']).length > 0,
    subtitleItems: listPlaceholders(['subTitle']).flatMap(readListItems),
    listItems: textBodies.flatMap(readListItems),
    tableLines: listElements('tbl').flatMap(readTable),
    imagePartNames: listElements('pic').map((picture) =>
      byId.get(findChild(picture, 'blipFill', 'blip')?.attributes['r:embed']),
    ),
  };
}
