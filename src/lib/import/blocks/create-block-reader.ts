import type { BlockReader, ReaderContext } from './block';
import { readAlternatingLines } from './read-alternating-lines';
import { readAnswerKey } from './read-answer-key';
import { readChoiceQuestion } from './read-choice-question';
import { readCloze } from './read-cloze';
import { readQuestion } from './read-question';
import { readTableRow } from './read-table-row';
import { readNumberedVerses } from '../verses/read-numbered-verses';
import {
  readCitedVerse,
  readFootnoteSection,
  readReferencedVerse,
} from '../verses/read-referenced-verse';
import { DIGITS_AROUND_COLON } from '../verses/verse-line';

/** Returns the readers that can match `sourceLines`, in order of precedence. */
function listReaders(
  { format, answerKeyIndex }: ReaderContext,
  sourceLines: string[],
): BlockReader[] {
  const text = sourceLines.join('\n');
  const readsNotes = format === 'auto' || format === 'qa';
  const readsVerses = format === 'auto' || format === 'verse';
  const readsReferences = readsVerses && text.includes(':') && DIGITS_AROUND_COLON.test(text);
  return [
    readsNotes && text.includes('{{c') && readCloze,
    readsNotes && answerKeyIndex !== -1 && readAnswerKey,
    readsNotes && readChoiceQuestion,
    readsVerses && readFootnoteSection,
    readsVerses && readNumberedVerses,
    readsReferences && readReferencedVerse,
    readsNotes && readQuestion,
    readsReferences && readCitedVerse,
    readsNotes && readAlternatingLines,
  ].filter((reader) => reader !== false);
}

/** Combines the block readers into one. A line that starts no block is an outline line. */
export function createBlockReader(
  initialContext: ReaderContext,
  sourceLines: string[],
): BlockReader {
  const readers = listReaders(initialContext, sourceLines);
  return (context, line, index) => {
    if (line.kind === 'tableRow') return readTableRow(context, line, index);
    if (line.kind === 'code') return null;
    for (let readerIndex = 0; readerIndex < readers.length; readerIndex++) {
      const block = readers[readerIndex]?.(context, line, index);
      if (block) return block;
    }
    return null;
  };
}
