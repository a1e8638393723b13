import { moduleColors } from '@/constants/theme';

import { UNHINTED_BLANK_TEXT, type TextSegment } from './render-card';
import { splitTextRuns, type TextRun } from './text-runs';

/** Stands for a blank or a highlight while formulas are found, since one can lie inside a formula. */
const PLACEHOLDER = '\uFFFC';

/** A brace, with the command that switches its group to chemistry or text: "\ce{" or "}". */
const GROUP_TOKEN = /\\(ce|text\w*|mbox)\s*\{|\\.|[{}]/g;
const TEX_SPECIAL_CHARACTER = /[\\{}$%]/g;

type TexMode = 'math' | 'chemistry' | 'text';

export type StyledRun = TextRun & { style: TextSegment['kind'] };

export function isPlainRun({ kind, style }: StyledRun): boolean {
  return kind === 'plain' && style === 'text';
}

/** Returns the mode in which TeX reads whatever follows `tex`. */
function getTexMode(tex: string): TexMode {
  const modes: TexMode[] = [];
  for (const [token, command] of tex.matchAll(GROUP_TOKEN)) {
    if (command) modes.push(command === 'ce' ? 'chemistry' : 'text');
    else if (token === '{') modes.push(modes.at(-1) ?? 'math');
    else if (token === '}') modes.pop();
  }
  return modes.at(-1) ?? 'math';
}

function buildHintTex(hint: string): string {
  if (hint === UNHINTED_BLANK_TEXT) return '\\;{\\cdots}\\;';
  return `\\text{${hint.replace(TEX_SPECIAL_CHARACTER, '')}}`;
}

/** Returns the TeX that draws `segment` as a pill inside a formula. */
function buildPillTex({ kind, text }: TextSegment, mode: TexMode): string {
  const answers = { math: text, chemistry: `\\ce{${text}}`, text: `\\text{${text}}` };
  const content = kind === 'blank' ? buildHintTex(text) : answers[mode];
  const color = moduleColors.study;
  const pillTex = `{\\bbox[${color},0.15em]{\\color{${color}}\\vphantom{l}${content}}}`;
  return mode === 'math' ? pillTex : `$${pillTex}$`;
}

function styleRuns({ kind, text }: TextSegment): StyledRun[] {
  return splitTextRuns(text).map((run) => ({ ...run, style: kind }));
}

/** Replaces each placeholder of `run` with the next of `pills`, which it consumes. */
function expandPlaceholders(run: TextRun, pills: TextSegment[]): StyledRun[] {
  const [firstText = '', ...otherTexts] = run.text.split(PLACEHOLDER);
  const runPills = pills.splice(0, otherTexts.length);
  if (run.kind !== 'formula') {
    return [
      { ...run, text: firstText, style: 'text' },
      ...runPills.flatMap((pill, index): StyledRun[] => [
        ...styleRuns(pill),
        { kind: 'plain', text: otherTexts[index] ?? '', style: 'text' },
      ]),
    ];
  }

  let { text, tex } = run;
  for (const pill of runPills) {
    const mode = getTexMode(tex.slice(0, tex.indexOf(PLACEHOLDER)));
    tex = tex.replace(PLACEHOLDER, () => buildPillTex(pill, mode));
    text = text.replace(PLACEHOLDER, () => (pill.kind === 'blank' ? `[${pill.text}]` : pill.text));
  }
  return [{ ...run, text, tex, style: 'text' }];
}

/** Splits `segments` into runs. A blank may contain a formula, and a formula may contain blanks. */
export function buildStyledRuns(segments: TextSegment[]): StyledRun[] {
  const pills = segments.filter(({ kind }) => kind !== 'text');
  const texts = segments.map(({ kind, text }) =>
    kind === 'text' ? text.replaceAll(PLACEHOLDER, '') : PLACEHOLDER,
  );
  return splitTextRuns(texts.join(''))
    .flatMap((run) => expandPlaceholders(run, pills))
    .filter((run) => run.text !== '');
}
