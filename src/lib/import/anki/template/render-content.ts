import type { NoteContent } from '@/lib/cards/card-content';
import { convertHtmlToCardText } from '@/lib/import/html/convert-html-to-card-text';

import { extractAnswerHtml, type CardLayout } from './card-layout';
import { convertLatexTags } from './convert-latex-tags';
import { applyFieldFilter, isFieldPrinted } from './field-filters';
import { renderTemplate } from './template-nodes';
import { replaceClozeDeletions } from '../notes/cloze-deletions';

/** Maps each field name of a note to its HTML. */
export type FieldValues = ReadonlyMap<string, string>;

/** Prints a field of the front that has the `cloze` filter, for each side. */
type ClozeFormat = Record<'front' | 'back', (html: string) => string>;

type Side = { text: string; media: string[] };

const BLANK_HTML = /\s|&nbsp;|<\/?(?:br|div)\s*\/?>/gi;

function revealDeletions(html: string): string {
  return replaceClozeDeletions(html, ({ answer }) => answer);
}

function renderSideHtml(
  layout: CardLayout,
  side: 'front' | 'back',
  fieldValues: FieldValues,
  clozeFormat?: ClozeFormat,
): string {
  return renderTemplate(layout[side], {
    isSectionShown({ name, isNegated }) {
      const isBlank = (fieldValues.get(name) ?? '').replace(BLANK_HTML, '') === '';
      return isBlank === isNegated;
    },
    renderField(field) {
      const { name, filters } = field;
      if (!isFieldPrinted(field, side)) return '';
      // The other built-in fields repeat the front or name the deck and tags, which we show apart.
      const html = fieldValues.get(name) ?? (name === 'Card' ? layout.name : '');
      const isCloze = clozeFormat && filters.includes('cloze') && layout.frontFieldNames.has(name);
      const formatDeletions = isCloze ? clozeFormat[side] : revealDeletions;
      return formatDeletions(filters.reduce(applyFieldFilter, html));
    },
  });
}

function convertSide(html: string): Side {
  const { text, imageNames, soundNames } = convertHtmlToCardText(html);
  return { text: convertLatexTags(text), media: [...new Set(imageNames.concat(soundNames))] };
}

/** Removes the media and the leading lines that `back` shares with `front`. */
function removeRepeatedFront(back: Side, front: Side): Side {
  const frontLines = front.text.split('\n').filter((line) => line !== '');
  let text = back.text;
  for (const line of frontLines) {
    if (text !== line && !text.startsWith(`${line}\n`)) break;
    text = text.slice(line.length).trimStart();
  }
  return { text, media: back.media.filter((name) => !front.media.includes(name)) };
}

/** Renders both sides of a card. The media lists hold the names that the package uses. */
export function renderContent(
  layout: CardLayout,
  fieldValues: FieldValues,
  clozeFormat?: ClozeFormat,
): NoteContent {
  const front = convertSide(renderSideHtml(layout, 'front', fieldValues, clozeFormat));
  const backHtml = renderSideHtml(layout, 'back', fieldValues, clozeFormat);
  const fullBack = convertSide(extractAnswerHtml(backHtml));
  const back = layout.isFrontRepeated ? removeRepeatedFront(fullBack, front) : fullBack;
  return {
    topic: '',
    front: front.text,
    back: back.text,
    frontMedia: front.media,
    backMedia: back.media,
    occlusionBoxes: [],
  };
}
