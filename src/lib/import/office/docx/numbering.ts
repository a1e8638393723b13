import { formatListMarker, type ListFormat } from '@/lib/import/office/markdown';
import { findDescendants, parseInteger, type XmlElement } from '@/lib/import/office/xml';

import { getIndentTwips, getValue } from './styles';

const DEFAULT_LEVEL_INDENT_TWIPS = 720;
const BLANK_MARKER = '  ';

type ListItem = { marker: string; indentTwips: number };

/** Returns the next item at `listLevel` of the list `listId`. Call it in document order. */
export type CountListItem = (listId: string, listLevel: number) => ListItem;

/** Roman numerals and other formats that the parser does not read become bullets. */
function getListFormat(level: XmlElement | undefined): ListFormat {
  const format = getValue(level, 'numFmt');
  return format === 'decimal' || format === 'lowerLetter' || format === 'upperLetter'
    ? format
    : 'bullet';
}

/** A level with a blank marker holds the further paragraphs of an item. */
function hasMarker(level: XmlElement | undefined): boolean {
  return getValue(level, 'numFmt') !== 'none' && getValue(level, 'lvlText') !== ' ';
}

function findLevel(
  parent: XmlElement | undefined,
  name: string,
  listLevel: number,
): XmlElement | undefined {
  const levels = parent ? findDescendants(parent, name) : [];
  return levels.find(({ attributes }) => parseInteger(attributes['w:ilvl']) === listLevel);
}

/** Word stores no item numbers, so they are counted from the `num` and `abstractNum` `elements`. */
export function createListCounter(elements: XmlElement[]): CountListItem {
  const lists = new Map<string | undefined, XmlElement>();
  const definitions = new Map<string | undefined, XmlElement>();
  for (const element of elements) {
    if (element.name === 'num') lists.set(element.attributes['w:numId'], element);
    else definitions.set(element.attributes['w:abstractNumId'], element);
  }
  // Lists with one definition continue each other's numbers, unless they override the start.
  const lastNumbersBySequence = new Map<XmlElement | undefined, Map<number, number>>();

  return (listId, listLevel) => {
    const list = lists.get(listId);
    const definition = definitions.get(getValue(list, 'abstractNumId'));
    const level = findLevel(list, 'lvl', listLevel) ?? findLevel(definition, 'lvl', listLevel);
    const startOverride = getValue(findLevel(list, 'lvlOverride', listLevel), 'startOverride');
    const startNumber = parseInteger(startOverride ?? getValue(level, 'start')) ?? 1;

    const isRestarted = list !== undefined && findDescendants(list, 'startOverride').length > 0;
    const sequence = isRestarted ? list : definition;
    const lastNumbers = lastNumbersBySequence.get(sequence) ?? new Map<number, number>();
    const itemNumber = (lastNumbers.get(listLevel) ?? startNumber - 1) + 1;
    const outerNumbers = [...lastNumbers].filter(([otherLevel]) => otherLevel < listLevel);
    lastNumbersBySequence.set(sequence, new Map([...outerNumbers, [listLevel, itemNumber]]));

    return {
      marker: hasMarker(level) ? formatListMarker(getListFormat(level), itemNumber) : BLANK_MARKER,
      indentTwips: getIndentTwips(level) ?? DEFAULT_LEVEL_INDENT_TWIPS * (listLevel + 1),
    };
  };
}
