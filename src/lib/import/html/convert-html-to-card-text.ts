import { decode } from 'html-entities';
import { Parser } from 'htmlparser2';

import { appendElementText, closeElement, createRootElement, openElement } from './element-stack';
import {
  appendInlineText,
  appendLineBreak,
  collapseHtmlWhitespace,
  createTextBuffer,
  ensureLineBreaks,
} from './text-buffer';

/** A name is as the HTML gives it. It may be a URL, and must never be fetched or used as a path. */
export type ConvertedHtml = { text: string; imageNames: string[]; soundNames: string[] };

const SOUND_MARK_START = '[sound:';
const SOUND_MARK = /\[sound:(.{1,300}?\.\w{2,5})\]/g;
const SOUND_TAGS = new Set(['audio', 'source', 'video']);
/** "<b>", "</em>": a tag that changes only the look of its text. */
const TYPEFACE_TAG = /<\/?(?:b|em|i|strong|u)>/g;
/** The tags by which Anki's editor separates lines. */
const LINE_TAG = /(<br>|<\/?div>)/;
/** A "<" or "&" that starts neither a `LINE_TAG` nor one of the commonest entities. */
const OTHER_MARKUP = /<(?!br>|\/?div>)|&(?!(?:amp|gt|lt|nbsp|quot);)/;

/** Converts the fields that most decks consist of without the cost of a parser, or returns null. */
function convertSimpleHtml(html: string): string | null {
  const text = html.includes('<') ? html.replace(TYPEFACE_TAG, '') : html;
  if (!text.includes('&') && !text.includes('<')) return collapseHtmlWhitespace(text).trim();
  if (OTHER_MARKUP.test(text)) return null;
  const buffer = createTextBuffer();
  for (const part of text.split(LINE_TAG)) {
    if (part === '<br>') appendLineBreak(buffer);
    else if (part.startsWith('<')) ensureLineBreaks(buffer, 1);
    else if (part !== '') appendInlineText(buffer, part.includes('&') ? decode(part) : part);
  }
  return buffer.text;
}

function parseHtml(html: string): ConvertedHtml {
  const imageNames: string[] = [];
  const soundNames: string[] = [];
  const root = createRootElement();
  let element = root;
  // The parser splits a text node at each entity.
  let pendingText = '';

  function extractSoundMarks(text: string): string {
    if (!text.includes(SOUND_MARK_START)) return text;
    return text.replace(SOUND_MARK, (_mark, soundName: string) => {
      soundNames.push(soundName);
      return '';
    });
  }

  function flushText(): void {
    if (pendingText !== '') appendElementText(element, extractSoundMarks(pendingText));
    pendingText = '';
  }

  new Parser({
    onopentag(tagName, attributes) {
      flushText();
      element = openElement(element, tagName, attributes);
      const { src } = attributes;
      if (src && tagName === 'img' && !element.isInvisible) imageNames.push(src);
      if (src && SOUND_TAGS.has(tagName)) soundNames.push(src);
    },
    ontext(text) {
      if (!element.isInvisible) pendingText += text;
    },
    onclosetag() {
      flushText();
      element = closeElement(element);
    },
    onend: flushText,
  }).end(html);

  return { text: root.buffer.text.trimEnd(), imageNames, soundNames };
}

/**
 * Returns the visible text of `html`, with its lists, tables, code and line breaks, and the media
 * that it names in elements or in Anki's `[sound:name]` marks. As in a browser, a newline outside
 * `<pre>` is a space.
 */
export function convertHtmlToCardText(html: string): ConvertedHtml {
  const text = html.includes(SOUND_MARK_START) ? null : convertSimpleHtml(html);
  return text === null ? parseHtml(html) : { text, imageNames: [], soundNames: [] };
}
