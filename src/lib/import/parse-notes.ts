import { runSteps, type Steps } from '@/lib/jobs/steps';

import { findAnswerKeyIndexes } from './blocks/answer-key-heading';
import type { ReaderContext } from './blocks/block';
import { createBlockReader } from './blocks/create-block-reader';
import { addDraftCards } from './cards/add-draft-cards';
import { assignTopics } from './cards/assign-topics';
import { attachDependentRoots } from './cards/attach-dependent-roots';
import { buildDrafts } from './cards/build-drafts';
import { removeExamDirections } from './cards/exam-directions';
import { isLongOutline } from './cards/long-outline';
import { markRepeatedFronts } from './cards/mark-repeated-fronts';
import { removeMatchingExercises } from './cards/matching-exercises';
import { mergeRepeatedFronts } from './cards/merge-repeated-fronts';
import { nameLabelledCards } from './cards/name-labelled-cards';
import { findOutlineTitle, findSkippedTitle } from './find-title';
import { END_LINE } from './lines/line';
import { createLineStream, isAlignmentRow } from './lines/line-stream';
import { convertQuizReview, isQuizReview } from './lines/quiz-review';
import { convertSideLabel, hasSideLabels } from './lines/side-labels';
import { normalizeLineEndings, normalizeText, splitLines } from './normalize-text';
import { buildOutline } from './outline/build-outline';
import type { OutlineNode } from './outline/outline-node';
import { addScriptCards } from './passages/add-script-cards';
import { detectScript } from './passages/detect-script';
import { createResultBuilder, type ResultBuilder } from './result-builder';
import { addTableCards } from './table/add-table-cards';
import { detectTable } from './table/detect-table';
import { detectTextFeatures, type TextFeatures } from './text-features';
import type { NoteFormat, ParseOptions, ParseResult } from './types';
import { addPartCards } from './verses/add-part-cards';

/** The first row that `formatCardsCsv` writes: "Front,Back,Topic" and CRLF. */
const CSV_EXPORT_HEADER = /^\uFEFF?Front,Back(?:,Topic)?\r\n/;

type Source = {
  text: string;
  chunks: string[];
  lines: string[];
  format: NoteFormat;
  options: ParseOptions;
};
type Description = Omit<ParseResult, 'cards' | 'skippedLines' | 'missingMediaCount'>;

/** Returns whether the verses among `nodes` hold less than a third of their text. */
function isMostlyUnnumbered(nodes: OutlineNode[]): boolean {
  const verseLength = nodes.reduce(
    (sum, { card }) => sum + (card ? card.front.length + card.back.length : 0),
    0,
  );
  const otherLength = nodes.reduce((sum, { card, line }) => sum + (card ? 0 : line.text.length), 0);
  return verseLength < otherLength / 2;
}

/** Rewrites the layouts that only the whole text reveals as ones that the stages know. */
function* convertPageLayout(lines: string[], features: TextFeatures): Steps<string[]> {
  if (features.hasFrontWord && hasSideLabels(lines)) return lines.map(convertSideLabel);
  return features.hasQuizScore ? yield* convertQuizReview(lines) : lines;
}

function* addNotesCards(
  { text, chunks, lines, format, options }: Source,
  result: ResultBuilder,
): Steps<Description> {
  const hasOneTable = options.table !== undefined && lines.filter(isAlignmentRow).length <= 1;
  const features = detectTextFeatures(chunks);
  const { getLine, skipBlank, wrapWidth } = createLineStream(
    yield* convertPageLayout(lines, features),
    features,
    result,
  );
  const readsNotes = format === 'auto' || format === 'qa';
  const answerKeyIndexes = readsNotes ? yield* findAnswerKeyIndexes(text, lines) : [];
  const context: ReaderContext = {
    getLine,
    skipBlank,
    wrapWidth,
    sourceLineCount: lines.length,
    features,
    format,
    result,
    tableOptions: hasOneTable ? options.table : undefined,
    nodes: [],
    rootNodes: [],
    openNode: null,
    nextLine: END_LINE,
    minCardCount: 0,
    previousBlock: null,
    markdownTables: [],
    answerKeyIndexes: new Set(answerKeyIndexes),
    lastAnswerKeyIndex: answerKeyIndexes.at(-1) ?? -1,
    keyedNodeCount: 0,
    keyedChoices: [],
    optionSearchIndex: 0,
  };
  yield* buildOutline(context, createBlockReader(context));
  const { nodes, rootNodes, markdownTables } = context;
  const title = findOutlineTitle(rootNodes);
  if (format === 'verse' && isMostlyUnnumbered(nodes)) {
    const plainTitle = yield* addPartCards(
      context,
      lines.length,
      options.partSize ?? 'auto',
      result,
    );
    return {
      table: null,
      title: nodes[0]?.line.kind === 'heading' ? title : plainTitle,
      hasParts: true,
    };
  }

  const isNested = rootNodes.length < nodes.length;
  const isLong = readsNotes && isNested && isLongOutline(nodes, text.length);
  const outline = { nodes, rootNodes: isLong ? attachDependentRoots(nodes) : rootNodes, isLong };
  const { drafts: allDrafts, ...listFlags } = yield* buildDrafts(outline, format, options);
  const drafts = removeExamDirections(
    features.hasMatchingExercise ? removeMatchingExercises(allDrafts) : allDrafts,
  );
  if (isLong) yield* nameLabelledCards(drafts);
  if (isNested) {
    mergeRepeatedFronts(drafts);
    yield* assignTopics(drafts, outline);
  }
  if (isLong) yield* markRepeatedFronts(drafts);
  yield* addDraftCards(drafts, isLong, result);
  const table = markdownTables.length === 1 ? (markdownTables[0]?.layout ?? null) : null;
  return { table, title, ...listFlags };
}

function* addCards(source: Source, result: ResultBuilder): Steps<Description> {
  const { text, lines, format, options } = source;
  const table = detectTable(lines);
  const canBeScript =
    (format === 'auto' || format === 'verse') && !table?.isDeclared && !options.shouldIgnoreScript;
  const scriptLayout = canBeScript ? detectScript(lines) : null;
  // The recurring "True" and "False" of a graded quiz look like the names of speakers.
  if (scriptLayout && !isQuizReview(lines)) {
    const script = yield* addScriptCards(lines, scriptLayout, options, result);
    return { table: null, title: script.role, script, hasParts: script.role !== null };
  }
  if (table && (table.isDeclared || format === 'auto' || format === 'qa')) {
    const tableOptions = { options: options.table, isVerbatim: CSV_EXPORT_HEADER.test(text) };
    return { table: yield* addTableCards(table, tableOptions, result), title: null };
  }
  return yield* addNotesCards(source, result);
}

/**
 * Converts notes to cards by the rules in docs/import-formats.md. Accepts any string, and throws
 * only `TooManyCardsError`. A script is read speech by speech, and a text that is one delimited
 * table row by row. Any other text passes through four stages: normalize, classify lines, build
 * the outline, make cards.
 */
export function* parseNotesInSteps(
  text: string,
  format: NoteFormat,
  options: ParseOptions = {},
): Steps<ParseResult> {
  const isVerbatim = CSV_EXPORT_HEADER.test(text);
  const { chunks, lines } = yield* splitLines(
    text,
    isVerbatim ? normalizeLineEndings : normalizeText,
  );
  const result = createResultBuilder(lines);
  const description = yield* addCards({ text, chunks, lines, format, options }, result);

  const { cards } = result;
  const skippedLines = yield* result.listSkippedLines();
  const isRecognized = cards.length > 0 || description.script !== undefined;
  const skippedTitle = isRecognized ? findSkippedTitle(skippedLines[0], lines) : null;
  if (skippedTitle !== null) skippedLines.shift();
  return {
    canSplitListItems: false,
    canJoinListItems: false,
    ...description,
    cards,
    skippedLines,
    title: skippedTitle ?? description.title,
    missingMediaCount: result.getMissingMediaCount(),
  };
}

/** Runs `parseNotesInSteps` to its end. */
export function parseNotes(text: string, format: NoteFormat, options?: ParseOptions): ParseResult {
  return runSteps(parseNotesInSteps(text, format, options));
}
