const NAME_WORD = String.raw`(?:(?:Mrs?|MRS?|Ms|MS|Dr|DR|St|ST)\. )?\p{Lu}[\p{L}\p{M}'’-]+`;
/** "LADY BRACKNELL", "First Citizen", "Duke of York", "2 WITCH", "GUARD 2" or "王利发". */
const NAME = String.raw`(?:\d )?${NAME_WORD}(?: (?:of |and |& )?${NAME_WORD}){0,3}(?: \d)?|\p{Lo}{2,12}(?=[:：])`;
/** A name, any stage direction, then a colon, a period or the end of the line. */
const SPEAKER_LABEL = new RegExp(
  String.raw`^(${NAME})(?: ?[([]([^)\]]{1,120})[)\]])?(:(?=\s|$)|：|\.(?=\s|$)|$)\s*(.*)$`,
  'u',
);
const HEADING =
  /^(?:#|(?:ACT|SCENE|INT\.|EXT\.)(?!\w)|(?:Act|Scene) (?:\d+|[IVX]+)\b|[A-Z]+ ACT\.?$|(?:THE END|CURTAIN)\.?$)/;
/** "Enter Hamlet." or "Sings", but not the verse line "Enter his chamber, view his corpse,". */
const UNMARKED_DIRECTION =
  /^(?:(?:Re-enter|Enter) (?:\p{Lu}|an? |the |two |three )|Exit\b|Exeunt\b|(?:Aside|Dies|Reads|Sings|Within)\.?$)/u;
/** Markdown emphasis, and the underscores that mark italics in plain-text editions. */
const EMPHASIS_MARKS = /[*_]+/g;
const LOWER_CASE_LETTER = /\p{Ll}/u;

/** The start of a line that may name a speaker. */
export type SpeakerLabel = {
  name: string;
  separator: string;
  isUpperCase: boolean;
  isAfterBlank: boolean;
  /** The rest of the line. */
  speech: string;
  /** The stage direction between the name and the separator, in square brackets. */
  direction: string;
};

export function cleanScriptLine(line: string): string {
  return line.replace(EMPHASIS_MARKS, '').trim();
}

export function isSceneHeading(cleanLine: string): boolean {
  return HEADING.test(cleanLine);
}

export function isUnmarkedDirection(cleanLine: string): boolean {
  return UNMARKED_DIRECTION.test(cleanLine);
}

export function parseSpeakerLabel(lines: readonly string[], index: number): SpeakerLabel | null {
  const line = cleanScriptLine(lines[index] ?? '');
  const [, name, direction, separator = '', speech = ''] = SPEAKER_LABEL.exec(line) ?? [];
  if (name === undefined || isSceneHeading(line) || isUnmarkedDirection(line)) return null;
  return {
    name,
    separator,
    isUpperCase: !LOWER_CASE_LETTER.test(name.replace(/ (?:of|and) /g, ' ')),
    isAfterBlank: !lines[index - 1]?.trim(),
    speech,
    direction: direction ? `[${direction}]` : '',
  };
}
