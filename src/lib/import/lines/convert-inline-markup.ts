import { decode } from 'html-entities';

import { MEDIA_FILE_NAME } from '@/lib/media/media-file-name';

import { convertDollarFormula } from './formulas';
import {
  ANNOTATION,
  ANNOTATION_CHARACTER,
  EMPHASIS,
  EMPHASIS_ELEMENT,
  HTML_USAGE,
  INNER_SUMMARY_END,
  ITALIC,
  LINE_BREAK_TAG,
  LINK,
  LITERAL_SPAN,
  MEDIA_EMBED,
  UNPAIRED_BOLD_MARK,
  WIKI_LINK,
  WRAPPER_TAG,
} from './inline-patterns';
import type { InlineText, TextRange } from './line';
import { formatScriptText } from '../html/format-script-text';

// Unicode noncharacters, which `normalizeText` removes from the input.
const EMPHASIS_START = '\uFDD0';
const EMPHASIS_END = '\uFDD1';
const LITERAL_DELIMITER = '\uFDD2';
/** An emphasis mark, or the index of a literal between two `LITERAL_DELIMITER`s. */
const PLACEHOLDER = /([\uFDD0\uFDD1]|\uFDD2\d+\uFDD2)/;

/** A character of any markup but emphasis and entities: the "`" of code, the "[" of a link. */
const SPAN_CHARACTER = /[`\\$<%[^#~]/;

/** GitBook's escaped brackets around words, "\(seen at dusk\)", which look like a formula. */
const ESCAPED_REMARK = /^\\\((?=.*\p{L}{3} \p{L}{2})[\p{L}\d ,.'’"]+\\\)$/u;

const STORED_MEDIA_SCHEME = 'media:';

/** What has been taken out of a text. A placeholder stands for each of `literals`. */
type ExtractedContent = { literals: string[]; media: string[]; missingMediaCount: number };

function decodeEntities(text: string): string {
  return text.includes('&') ? decode(text, { scope: 'strict' }).replaceAll('\u00A0', ' ') : text;
}

function convertLiteralSpan(span: string): string {
  if (span.startsWith('`')) return span.replaceAll('`', '');
  if (span.startsWith('$')) return convertDollarFormula(span);
  if (ESCAPED_REMARK.test(span)) return span.replaceAll('\\', '');
  if (span.startsWith('\\')) return span.length === 2 ? span.charAt(1) : span;
  if (span.startsWith('^')) return formatScriptText(span.slice(1, -1), 'superscript');
  if (span.startsWith('~')) return formatScriptText(span.slice(1, -1), 'subscript');
  const content = convertInlineMarkup(span.slice('<sup>'.length, -'</sup>'.length)).text;
  return formatScriptText(content, span.startsWith('<sup') ? 'superscript' : 'subscript');
}

/** Returns the alias of "Note|alias", else the section of "Note#Section", else the note's name. */
function getWikiLinkText(target: string): string {
  const [path = '', alias] = target.split('|');
  const [noteName = '', section] = path.split('#');
  return alias ?? (section && !section.startsWith('^') ? section : noteName);
}

function markEmphasis(content: string): string {
  const phrase = content.trim();
  return content.replace(phrase, () => EMPHASIS_START + phrase + EMPHASIS_END);
}

function convertHtml(text: string): string {
  if (!text.includes('<') || !HTML_USAGE.test(text)) return text;
  return text
    .replace(LINE_BREAK_TAG, '\n')
    .replace(INNER_SUMMARY_END, (_tag, mark?: string) => `${mark ?? ':'} `)
    .replace(EMPHASIS_ELEMENT, (_element, content: string) => markEmphasis(content))
    .replace(WRAPPER_TAG, '');
}

function markEmphasisSpan(
  _span: string,
  bold?: string,
  underscored?: string,
  boldItalic?: string,
  highlighted?: string,
): string {
  return markEmphasis(bold ?? underscored ?? boldItalic ?? highlighted ?? '');
}

function convertEmphasis(text: string): string {
  const mayHaveEmphasis = text.includes('**') || text.includes('__') || text.includes('==');
  const markedText = mayHaveEmphasis ? text.replace(EMPHASIS, markEmphasisSpan) : text;
  const mayHaveItalic = markedText.includes('*') || markedText.includes('_');
  return mayHaveItalic ? markedText.replace(ITALIC, '$1$2') : markedText;
}

function resolvePlaceholders(
  markedText: string,
  { literals, media, missingMediaCount }: ExtractedContent,
): InlineText {
  const emphasisRanges: TextRange[] = [];
  const openOffsets: number[] = [];
  let text = '';
  let mask = '';
  for (const part of markedText.split(PLACEHOLDER)) {
    if (part === EMPHASIS_START) {
      openOffsets.push(text.length);
    } else if (part === EMPHASIS_END) {
      const start = openOffsets.pop() ?? 0;
      if (openOffsets.length === 0) emphasisRanges.push({ start, end: text.length });
    } else if (part.startsWith(LITERAL_DELIMITER)) {
      const literal = literals[Number(part.slice(1, -1))] ?? '';
      text += literal;
      mask += 'x'.repeat(literal.length);
    } else {
      const decodedPart = decodeEntities(part);
      text += decodedPart;
      mask += decodedPart;
    }
  }
  return { text, mask, emphasisRanges, media, missingMediaCount };
}

function storeLiteral(literal: string, { literals }: ExtractedContent): string {
  if (literal.includes(LITERAL_DELIMITER)) return literal;
  literals.push(literal);
  return `${LITERAL_DELIMITER}${literals.length - 1}${LITERAL_DELIMITER}`;
}

function storeMedia(target: string, content: ExtractedContent): void {
  const fileName = target.slice(STORED_MEDIA_SCHEME.length);
  const isStored = target.startsWith(STORED_MEDIA_SCHEME) && MEDIA_FILE_NAME.test(fileName);
  if (isStored) content.media.push(fileName);
  else content.missingMediaCount++;
}

function convertLinks(text: string, content: ExtractedContent): string {
  if (!text.includes('[') && !text.includes('<')) return text;
  return text
    .replace(MEDIA_EMBED, (_embed, target: string = '') => {
      storeMedia(target, content);
      return '';
    })
    .replace(WIKI_LINK, (_link, target: string) => storeLiteral(getWikiLinkText(target), content))
    .replace(LINK, '$1$2');
}

/** Converts the code, formulas, escapes, annotations, links and HTML of `source`. */
function convertSpans(source: string, content: ExtractedContent): string {
  if (!SPAN_CHARACTER.test(source)) return source;
  const text = source.replace(LITERAL_SPAN, (span) =>
    storeLiteral(convertLiteralSpan(span), content),
  );
  const visibleText = ANNOTATION_CHARACTER.test(text) ? text.replace(ANNOTATION, '') : text;
  return convertHtml(convertLinks(visibleText, content));
}

/** Converts the Markdown and HTML inside one line or table cell to card text. */
export function convertInlineMarkup(source: string): InlineText {
  const content: ExtractedContent = { literals: [], media: [], missingMediaCount: 0 };
  const outerMarkedText = convertEmphasis(convertSpans(source, content));
  const hasNestedEmphasis = outerMarkedText.includes('**') || outerMarkedText.includes('==');
  const markedText = hasNestedEmphasis
    ? convertEmphasis(outerMarkedText).replace(UNPAIRED_BOLD_MARK, '')
    : outerMarkedText;
  return resolvePlaceholders(markedText.replaceAll('&nbsp;', ' ').trim(), content);
}
