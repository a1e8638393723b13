import type { BlockReader, ReaderContext } from './block';
import { readAlternatingLines } from './read-alternating-lines';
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

/** Returns the readers that can match a text line, or else a line with a marker, in order of precedence. */
function listReaders({ features, format }: ReaderContext, isTextLine: boolean): BlockReader[] {
  const readsNotes = format === 'auto' || format === 'qa';
  const readsVerses = format === 'auto' || format === 'verse';
  const readsReferences = readsVerses && features.hasVerseReference;
  return [
    readsNotes && features.hasCloze && readCloze,
    readsNotes && readChoiceQuestion,
    readsVerses && readFootnoteSection,
    readsVerses && readNumberedVerses,
    readsReferences && readReferencedVerse,
    readsNotes && readQuestion,
    readsReferences && isTextLine && readCitedVerse,
    readsNotes && isTextLine && readAlternatingLines,
  ].filter((reader) => reader !== false);
}

/** Combines the block readers into one. A line that starts no block is an outline line. */
export function createBlockReader(initialContext: ReaderContext): BlockReader {
  const textReaders = listReaders(initialContext, true);
  const markedLineReaders = listReaders(initialContext, false);
  return (context, line, index) => {
    if (line.kind === 'tableRow') return readTableRow(context, line, index);
    if (line.kind === 'code') return null;
    const readers = line.kind === 'text' ? textReaders : markedLineReaders;
    for (let readerIndex = 0; readerIndex < readers.length; readerIndex++) {
      const block = readers[readerIndex]?.(context, line, index);
      if (block) return block;
    }
    return null;
  };
}
