import { TooManyCardsError } from '@/lib/import/import-limits';
import { parseNotesInSteps } from '@/lib/import/parse-notes';
import { shouldSuggestVerseFormat } from '@/lib/import/suggest-format';
import type { NoteFormat, ParseResult } from '@/lib/import/types';
import type { Steps } from '@/lib/jobs/steps';

import type { ImportDraft } from './import-draft';
import { isBlank } from './notes';
import { listSources, type Source } from './sources';

export type ParsedDraft = Omit<ParseResult, 'cards' | 'skippedLines'> & {
  status: 'blank' | 'ready' | 'verseSuggested' | 'tooManyCards' | 'failed';
  /** The format that produced `sources`. */
  format: NoteFormat;
  sources: Source[];
};

type FormatResult = { format: NoteFormat; result: ParseResult };

export function createEmptyParse(status: ParsedDraft['status'], format: NoteFormat): ParsedDraft {
  const details = { table: null, title: null, canSplitListItems: false, missingMediaCount: 0 };
  return { ...details, status, format, sources: [] };
}

/** The Verses format accepts any text, so it fits only text in which Auto finds nothing else. */
function isPassage(text: string, autoResult: ParseResult): boolean {
  return (
    autoResult.cards.every(({ back, sequenceNumber }) => back === '' || Boolean(sequenceNumber)) ||
    shouldSuggestVerseFormat(text, 'auto', autoResult)
  );
}

/** A format that the user chose always applies. `defaultFormat` applies only where it fits. */
function* parseInBestFormat(draft: ImportDraft, defaultFormat: NoteFormat): Steps<FormatResult> {
  const { text } = draft.notes;
  function* parseAs(format: NoteFormat): Steps<FormatResult> {
    return { format, result: yield* parseNotesInSteps(text, format, draft.parseOptions) };
  }
  if (draft.format !== null) return yield* parseAs(draft.format);

  const autoParse = yield* parseAs('auto');
  if (defaultFormat === 'auto' || autoParse.result.table || autoParse.result.script)
    return autoParse;
  if (defaultFormat === 'verse' && !isPassage(text, autoParse.result)) return autoParse;
  const defaultParse = yield* parseAs(defaultFormat);
  const isWorse = defaultParse.result.skippedLines.length > autoParse.result.skippedLines.length;
  return isWorse ? autoParse : defaultParse;
}

/** Parses the notes of `draft`. `defaultFormat` is the one that its destination set remembers. */
export function* parseDraft(draft: ImportDraft, defaultFormat: NoteFormat): Steps<ParsedDraft> {
  const { text } = draft.notes;
  if (isBlank(text)) return createEmptyParse('blank', draft.format ?? defaultFormat);
  try {
    const { format, result } = yield* parseInBestFormat(draft, defaultFormat);
    const status = shouldSuggestVerseFormat(text, format, result) ? 'verseSuggested' : 'ready';
    return { ...result, status, format, sources: yield* listSources(result) };
  } catch (error) {
    if (!(error instanceof TooManyCardsError)) throw error;
    return createEmptyParse('tooManyCards', draft.format ?? 'auto');
  }
}
