/** A formula delimiter, or a TeX line break, which keeps "\\[2pt]" from opening a formula. */
const FORMULA_TOKEN = /\\[\\()[\]]/g;

/** Kanji with any kana ending, then a kana reading in brackets: "食[た]" or "食べる[たべる]". */
export const FURIGANA = /([\d０-９々〆ヶ\u3400-\u9fff]{1,12}[ぁ-ゖ]{0,4})\[([ぁ-ゖァ-ー]{1,30})\]/g;

/** Anki puts a space before each word with a reading: the one in "お 茶[ちゃ]". */
const FURIGANA_SEPARATOR = /(^|[\u3000-\u9fff\uff00-\uffef]) $/;

/** A formula covers the characters from `start` up to `end`, delimiters included. */
export type FormulaRange = { start: number; end: number; tex: string; isDisplay: boolean };

/** The `text` of a formula is its source with delimiters. That of furigana omits the reading. */
export type TextRun =
  | { kind: 'plain'; text: string }
  | { kind: 'formula'; text: string; tex: string; isDisplay: boolean }
  | { kind: 'furigana'; text: string; reading: string };

/** Finds each "\(…\)" and "\[…\]" of `text`, in linear time. */
export function findFormulas(text: string): FormulaRange[] {
  const formulas: FormulaRange[] = [];
  let opening: { start: number; isDisplay: boolean } | null = null;
  for (const { 0: token, index } of text.matchAll(FORMULA_TOKEN)) {
    if (token === '\\(' || token === '\\[') {
      opening = { start: index, isDisplay: token === '\\[' };
    } else if (opening && token === (opening.isDisplay ? '\\]' : '\\)')) {
      formulas.push({ ...opening, end: index + 2, tex: text.slice(opening.start + 2, index) });
      opening = null;
    }
  }
  return formulas;
}

export function hasFormula(text: string): boolean {
  return text.includes('\\') && findFormulas(text).length > 0;
}

function splitFuriganaRuns(text: string): TextRun[] {
  if (!text.includes('[')) return [{ kind: 'plain', text }];
  const runs: TextRun[] = [];
  let textIndex = 0;
  for (const { 0: source, 1: baseText = '', 2: reading = '', index } of text.matchAll(FURIGANA)) {
    runs.push(
      { kind: 'plain', text: text.slice(textIndex, index).replace(FURIGANA_SEPARATOR, '$1') },
      { kind: 'furigana', text: baseText, reading },
    );
    textIndex = index + source.length;
  }
  return [...runs, { kind: 'plain', text: text.slice(textIndex) }];
}

/** Splits `text`, which has no cloze marks, into plain, formula and furigana runs. */
export function splitTextRuns(text: string): TextRun[] {
  const runGroups: TextRun[][] = [];
  let textIndex = 0;
  for (const { start, end, tex, isDisplay } of findFormulas(text)) {
    runGroups.push(splitFuriganaRuns(text.slice(textIndex, start)), [
      { kind: 'formula', text: text.slice(start, end), tex, isDisplay },
    ]);
    textIndex = end;
  }
  runGroups.push(splitFuriganaRuns(text.slice(textIndex)));
  return runGroups.flat().filter((run) => run.text !== '');
}

/** Returns "食べる" for "食[た]べる". */
export function removeFurigana(text: string): string {
  if (!text.includes('[')) return text;
  return splitTextRuns(text)
    .map((run) => run.text)
    .join('');
}

/** Returns "たべる" for "食[た]べる". */
export function replaceWithReadings(text: string): string {
  if (!text.includes('[')) return text;
  return splitTextRuns(text)
    .map((run) => (run.kind === 'furigana' ? run.reading : run.text))
    .join('');
}
