const HEADER_LINE_COUNT = 4;
const MIN_PAGE_LINE_COUNT = 12;
/** Text that is extracted from a PDF has this character at the start of each later page. */
export const PAGE_BREAK = '\f';

/** "tags: #icu", "- related: [[Shock]]", "Created: 3 May 2021", "#biology #exam" */
const METADATA_LINE =
  /^ ?(?:- )?\*{0,2}(?:(?:tags?|(?:back)?links?|related|up|parent)\*{0,2}::?\*{0,2} *(?:#|\[\[|$)|(?:created|modified|last edited|updated)(?: time)?::? .{0,20}\d[-/:]\d\d)|^(?:> ?)?(?:#[a-z][\w/-]+(?: +|$))+$/i;
/** "Name: ________" at the top of an exam. */
const FORM_FIELD =
  /^(?:(?:student )?name|date|class|period|score): *_{3,}(?:[a-z\s]{0,30}: *_{3,}){0,4} *$/i;
/** "Page 3 of 12" */
const PAGE_FOOTER = /^Page \d+ of \d+ *$/;
/** "Page 3" or "3", which is a footer only above a page break. */
const PAGE_NUMBER = /^(?:Page )?\d{1,4}$/;
/** "Date: 2023-09-07" or "## Date: 9/11/23". A year before 2010 is more likely a fact to learn. */
const LECTURE_DATE =
  /^[#* ]*date:[* ]*(?:20[1-9]\d(?:[-/.]\d\d?){2}|(?:\d\d?[-/.]){2}(?:20)?[1-3]\d)[* ]*$/i;

/** Returns whether input line `index` describes the document instead of its subject. */
export function isMetadata(source: string, index: number): boolean {
  if (index < HEADER_LINE_COUNT && LECTURE_DATE.test(source)) return true;
  if (source[0] !== '#' && source[0] !== '>' && !source.includes(':'))
    return source[0] === 'P' && PAGE_FOOTER.test(source);
  return METADATA_LINE.test(source) || (source.includes('___') && FORM_FIELD.test(source));
}

/** Returns the indexes of the page numbers and repeated headers around the page breaks of a PDF. */
export function findPageMarginIndexes(sourceLines: string[]): Set<number> {
  const marginIndexes = new Set<number>();
  let headerIndex = -1;
  sourceLines.forEach((source, index) => {
    if (!source.startsWith(PAGE_BREAK)) return;
    if (sourceLines[index - 1] === '' && PAGE_NUMBER.test(sourceLines[index - 2] ?? ''))
      marginIndexes.add(index - 2);
    // Slides repeat their title, which is no header, after a few lines.
    const isRepeated =
      source === sourceLines[headerIndex] && index - headerIndex >= MIN_PAGE_LINE_COUNT;
    if (isRepeated) marginIndexes.add(headerIndex).add(index);
    headerIndex = index;
  });
  return marginIndexes;
}
