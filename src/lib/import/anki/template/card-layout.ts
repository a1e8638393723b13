import { convertHtmlToCardText } from '@/lib/import/html/convert-html-to-card-text';

import { isFieldPrinted } from './field-filters';
import {
  listFieldNodes,
  parseTemplate,
  renderTemplate,
  type FieldNode,
  type TemplateNode,
} from './template-nodes';
import type { AnkiTemplate } from '../types';

/** A template, adapted to a card that runs no script and has no buttons. */
export type CardLayout = {
  name: string;
  front: TemplateNode[];
  back: TemplateNode[];
  /** The fields that Anki reveals through a hint, a button or a script. They follow the back. */
  extraFields: { name: string; hasLabel: boolean }[];
  frontFieldNames: ReadonlySet<string>;
  /** The back prints a field of the front again. */
  isFrontRepeated: boolean;
};

const BUILT_IN_FIELD_NAMES = 'Card CardFlag CardID Deck FrontSide Subdeck Tags Type'.split(' ');
const ANSWER_DIVIDER = /<hr\s[^<>]*\bid\s*=\s*["']?answer\b[^<>]*>/i;
const COMMENT = /<!--.*?(?:-->|$)/gs;
const SCRIPT_OR_STYLE = /<(script|style)\b.*?(?:<\/\1\s*>|$)/gis;
/** An underscore marks a file that belongs to the template, such as its author's logo. */
const DECORATIVE_IMAGE = /<img\s[^<>]*\bsrc\s*=\s*["']?_[^<>{}]*>/gi;
/** A link whose content has no field is a control, which would do nothing here. */
const STATIC_LINK = /<a\s[^<>]*>[^{}]*?<\/a>/gi;
const FIRST_PRIVATE_USE_CODE_POINT = 0xf0000;

/** Returns what follows `<hr id=answer>`, or all of `html` if it has no such divider. */
export function extractAnswerHtml(html: string): string {
  const match = ANSWER_DIVIDER.exec(html);
  return match ? html.slice(match.index + match[0].length) : html;
}

function parseSide(source: string, fieldNames: string[]): TemplateNode[] | null {
  const visibleSource = source
    .replace(SCRIPT_OR_STYLE, '')
    .replace(DECORATIVE_IMAGE, '')
    .replace(STATIC_LINK, '');
  const hasUnknownField = listFieldNodes(visibleSource).some(
    ({ name }) => name !== '' && !fieldNames.includes(name) && !BUILT_IN_FIELD_NAMES.includes(name),
  );
  return hasUnknownField ? null : parseTemplate(visibleSource);
}

/** Renders each field as a marker character, and returns those whose marker reaches the card. */
function listVisibleFields(nodes: TemplateNode[], side: 'front' | 'back'): FieldNode[] {
  const fieldsByMarker = new Map<string, FieldNode>();
  const html = renderTemplate(nodes, {
    isSectionShown: () => true,
    renderField(field) {
      if (!isFieldPrinted(field, side)) return '';
      const marker = String.fromCodePoint(FIRST_PRIVATE_USE_CODE_POINT + fieldsByMarker.size);
      fieldsByMarker.set(marker, field);
      return marker;
    },
  });
  const { text, imageNames, soundNames } = convertHtmlToCardText(
    side === 'front' ? html : extractAnswerHtml(html),
  );
  const output = [text, ...imageNames, ...soundNames].join('');
  return [...output].flatMap((character) => fieldsByMarker.get(character) ?? []);
}

/** `kanji` and `kana` each print only one half of a field. */
function isFieldComplete({ filters }: FieldNode): boolean {
  return !filters.includes('kanji') && !filters.includes('kana');
}

/** Returns `null` for a malformed template. A front that shows no field becomes its first field. */
export function buildCardLayout(template: AnkiTemplate, fieldNames: string[]): CardLayout | null {
  const frontSource = template.question.replace(COMMENT, '');
  const backSource = template.answer.replace(COMMENT, '');
  const frontNodes = parseSide(frontSource, fieldNames);
  const backNodes = parseSide(backSource, fieldNames);
  if (!frontNodes || !backNodes) return null;

  const isNoteField = ({ name }: FieldNode): boolean => fieldNames.includes(name);
  const front = listVisibleFields(frontNodes, 'front').some(isNoteField)
    ? frontNodes
    : listFieldNodes(frontSource).filter(isNoteField).slice(0, 1);
  const frontFields = listVisibleFields(front, 'front').filter(isNoteField);
  const backFields = listVisibleFields(backNodes, 'back').filter(isNoteField);

  const shownNames = [...frontFields.filter(isFieldComplete), ...backFields].map(
    ({ name }) => name,
  );
  const hiddenNames = listFieldNodes(backSource + frontSource)
    .filter((field) => isNoteField(field) && isFieldComplete(field))
    .filter(({ name, filters }) => !shownNames.includes(name) && !filters.includes('cloze'))
    .map(({ name }) => name);
  const extraFields = [...new Set(hiddenNames)].map((name, index) => ({
    name,
    hasLabel: index > 0 || backFields.length > 0,
  }));

  const frontFieldNames = new Set(frontFields.map(({ name }) => name));
  return {
    name: template.name,
    front,
    back: backNodes,
    extraFields,
    frontFieldNames,
    isFrontRepeated: backFields.some(({ name }) => frontFieldNames.has(name)),
  };
}
