import { formatEquation } from '@/lib/import/office/format-equation';
import { formatImageReference } from '@/lib/import/office/images';
import type { TextRun } from '@/lib/import/office/markdown';
import type { Relationships } from '@/lib/import/office/office-package';
import { convertSymbols } from '@/lib/import/office/symbol-fonts';
import { findDescendants, type XmlElement } from '@/lib/import/office/xml';

import { getRunFormat, type Styles } from './styles';

export type RunContext = { styles: Styles; relationships: Relationships };

/** Returns the visible text of one child of a run. Field codes and note references have none. */
function getVisibleText(element: XmlElement): string {
  switch (element.name) {
    case 't':
      return element.text;
    case 'tab':
      return '\t';
    case 'br':
    case 'cr':
      return '\n';
    case 'noBreakHyphen':
      return '-';
    case 'sym': {
      const { 'w:char': hexCode = '20', 'w:font': fontName } = element.attributes;
      return convertSymbols(String.fromCharCode(Number.parseInt(hexCode, 16)), fontName);
    }
    case 'ruby':
      return findDescendants(element, 'rubyBase')
        .flatMap((base) => findDescendants(base, 't').map(getVisibleText))
        .join('');
    default:
      return '';
  }
}

function readRun(run: XmlElement, { styles, relationships }: RunContext): TextRun[] {
  const { isBold, isHidden, verticalAlignment } = getRunFormat(run, styles);
  if (isHidden) return [];
  const isScript = verticalAlignment === 'superscript' || verticalAlignment === 'subscript';
  const text = run.children.map(getVisibleText).join('');

  // The images of a text box belong to its own paragraphs.
  const imageRuns = findDescendants(run, 'blip', 'imagedata', 'txbxContent')
    .filter(({ name }) => name !== 'txbxContent')
    .map(({ attributes }): TextRun => {
      const partName = relationships.byId.get(attributes['r:embed'] ?? attributes['r:id']);
      return { text: formatImageReference(partName), kind: 'markup', isBold: false };
    });
  return [{ text, kind: isScript ? verticalAlignment : 'plain', isBold }, ...imageRuns];
}

/** Returns the runs under `parent` as they read with every tracked change accepted. */
export function readRuns(parent: XmlElement, context: RunContext): TextRun[] {
  return parent.children.flatMap((child): TextRun[] => {
    switch (child.name) {
      case 'pPr':
      case 'del':
      case 'moveFrom':
        return [];
      case 'r':
        return readRun(child, context);
      case 'oMath':
        return [{ text: formatEquation(child), kind: 'markup', isBold: false }];
      default:
        return readRuns(child, context);
    }
  });
}
