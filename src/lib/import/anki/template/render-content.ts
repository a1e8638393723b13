import type { NoteContent } from '@/lib/cards/card-content';
import { removeClozeMarks } from '@/lib/cards/cloze';
import { convertHtmlToCardText } from '@/lib/import/html/convert-html-to-card-text';

import { extractAnswerHtml, type CardLayout } from './card-layout';
import { convertLatexTags } from './convert-latex-tags';
import { distributeMacros } from './distribute-macros';
import { applyFieldFilter, isFieldPrinted } from './field-filters';
import { renderTemplate } from './template-nodes';

/** Maps each field name of a note to its HTML. */
export type FieldValues = ReadonlyMap<string, string>;

/** Prints a field of the front that has the `cloze` filter, for each side. */
type ClozeFormat = Record<'front' | 'back', (html: string) => string>;

type Side = { text: string; media: string[] };

const ZERO_WIDTH_SPACE = /[\u200B\uFEFF]/g;
const BLANK_HTML = /\s|&nbsp;|<\/?(?:br|div)\s*\/?>/gi;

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
      const formatDeletions = isCloze ? clozeFormat[side] : removeClozeMarks;
      return formatDeletions(filters.reduce(applyFieldFilter, html));
    },
  });
}

function convertSide(html: string): Side {
  const { text, imageNames, soundNames } = convertHtmlToCardText(html);
  return {
    text: convertLatexTags(text.replace(ZERO_WIDTH_SPACE, '')),
    media: [...new Set(imageNames.concat(soundNames))],
  };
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

function appendExtraFields(
  back: Side,
  { extraFields }: CardLayout,
  fieldValues: FieldValues,
): Side {
  return extraFields.reduce((side, { name, hasLabel }) => {
    const { text, media } = convertSide(removeClozeMarks(fieldValues.get(name) ?? ''));
    const paragraph = hasLabel && text !== '' ? `${name}: ${text}` : text;
    return {
      text: `${side.text}\n\n${paragraph}`.trim(),
      media: [...new Set(side.media.concat(media))],
    };
  }, back);
}

/** Renders both sides of a card. The media lists hold the names that the package uses. */
export function renderContent(
  layout: CardLayout,
  fieldValues: FieldValues,
  clozeFormat?: ClozeFormat,
): NoteContent {
  const front = convertSide(renderSideHtml(layout, 'front', fieldValues, clozeFormat));
  const backHtml = renderSideHtml(layout, 'back', fieldValues, clozeFormat);
  const answer = convertSide(extractAnswerHtml(backHtml));
  const ownAnswer = layout.isFrontRepeated ? removeRepeatedFront(answer, front) : answer;
  const back = appendExtraFields(ownAnswer, layout, fieldValues);
  return {
    topic: '',
    ...distributeMacros({ front: front.text, back: back.text }),
    frontMedia: front.media,
    backMedia: back.media,
    occlusionBoxes: [],
  };
}
