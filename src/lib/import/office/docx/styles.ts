import { findChild, parseBoolean, parseInteger, type XmlElement } from '@/lib/import/office/xml';

/** Bounds a chain of `basedOn` references, which can be circular in a damaged file. */
const MAX_INHERITANCE_DEPTH = 10;
/** The outline level that Word gives to body text. */
const BODY_OUTLINE_LEVEL = 9;
/** A built-in heading style, whose name is English in every locale: "heading 2". */
const HEADING_STYLE_NAME = /^heading ([1-9])$/;

/** The `style` elements of a document by identifier. */
export type Styles = Map<string | undefined, XmlElement>;

type ParagraphFormat = {
  /** 1 for the title, 2 for Heading 1, and so on. */
  headingLevel: number | undefined;
  isTableOfContents: boolean;
  listId: string | undefined;
  listLevel: number;
  indentTwips: number | undefined;
};

/** Returns the `w:val` attribute of the element at `path`. */
export function getValue(element: XmlElement | undefined, ...path: string[]): string | undefined {
  return findChild(element, ...path)?.attributes['w:val'];
}

/** Returns the left indentation in the paragraph properties of `element`. */
export function getIndentTwips(element: XmlElement | undefined): number | undefined {
  const attributes = findChild(element, 'pPr', 'ind')?.attributes;
  return parseInteger(attributes?.['w:left'] ?? attributes?.['w:start']);
}

/** Returns the style `styleId` and the styles that it inherits from, nearest first. */
function listInheritedStyles(styles: Styles, styleId: string | undefined): XmlElement[] {
  const inheritedStyles: XmlElement[] = [];
  let style = styles.get(styleId);
  while (style && inheritedStyles.length < MAX_INHERITANCE_DEPTH) {
    inheritedStyles.push(style);
    style = styles.get(getValue(style, 'basedOn'));
  }
  return inheritedStyles;
}

function findProperty(sources: XmlElement[], ...path: string[]): XmlElement | undefined {
  return sources.map((source) => findChild(source, ...path)).find(Boolean);
}

function getHeadingLevel(styleName: string, sources: XmlElement[]): number | undefined {
  if (styleName === 'title') return 1;
  const headingNumber = parseInteger(HEADING_STYLE_NAME.exec(styleName)?.[1]);
  if (headingNumber) return headingNumber + 1;
  const outlineLevel =
    parseInteger(getValue(findProperty(sources, 'pPr', 'outlineLvl'))) ?? BODY_OUTLINE_LEVEL;
  return outlineLevel < BODY_OUTLINE_LEVEL ? outlineLevel + 2 : undefined;
}

export function getParagraphFormat(paragraph: XmlElement, styles: Styles): ParagraphFormat {
  const inheritedStyles = listInheritedStyles(styles, getValue(paragraph, 'pPr', 'pStyle'));
  const styleName = getValue(inheritedStyles[0], 'name')?.toLowerCase() ?? '';
  const sources = [paragraph, ...inheritedStyles];
  const numberingId = getValue(findProperty(sources, 'pPr', 'numPr', 'numId'));
  // The identifier 0 removes inherited numbering.
  const listId = numberingId === '0' ? undefined : numberingId;
  // A list level's own indentation overrides that of the style.
  const indentSources = listId === undefined ? sources : [paragraph];
  return {
    headingLevel: getHeadingLevel(styleName, sources),
    isTableOfContents: styleName.startsWith('toc '),
    listId,
    listLevel: parseInteger(getValue(findProperty(sources, 'pPr', 'numPr', 'ilvl'))) ?? 0,
    indentTwips: indentSources.map(getIndentTwips).find((twips) => twips !== undefined),
  };
}

type RunFormat = { isBold: boolean; isHidden: boolean; verticalAlignment: string | undefined };

/** A highlight counts as bold, because both mark the term to learn. */
export function getRunFormat(run: XmlElement, styles: Styles): RunFormat {
  const sources = [run, ...listInheritedStyles(styles, getValue(run, 'rPr', 'rStyle'))];
  const isEnabled = (name: string): boolean => {
    const property = findProperty(sources, 'rPr', name);
    return property !== undefined && parseBoolean(getValue(property) ?? 'true');
  };
  return {
    isBold: isEnabled('b') || (getValue(run, 'rPr', 'highlight') ?? 'none') !== 'none',
    isHidden: isEnabled('vanish'),
    verticalAlignment: getValue(findProperty(sources, 'rPr', 'vertAlign')),
  };
}
