/** "Causes", "Key points": a heading that means nothing without the one above it. */
const GENERIC_HEADING =
  /^(?:(?:key|some|main|common|other|general|important|basic|clinical|diagnostic|nursing|medical|risk|side|adverse|vital) )?(?:overview|intro(?:duction)?|summary|definitions?|examples?|notes?|types?|causes?|signs(?: (?:and|&) symptoms)?|symptoms|diagnos\w+|treatments?|management|(?:dis)?advantages|pros|cons|benefits|features|characteristics|properties|functions?|uses?|steps|process|effects|factors|points|terms|concepts|manifestations|complications|interventions|considerations|assessment|etiology|prevention|structure|techniques|methods?|challenges|examinations?|findings|components|elements|applications|limitations|rules|formulas?|results?|facts|details|basics|background|purpose|solution|proof|ideas|problems?|issues|answers?|strengths|weaknesses|evaluation|procedure|mechanisms?|consequences)$/i;
/** "Example 2: Flight", "Worked examples", "Proof". The plural "Examples" lists facts instead. */
const WORKED_EXAMPLE_HEADING =
  /^(?:worked examples?|example|exercise(?= \d)|solution|answer|proof)(?: #?[\d.]{1,6})?[.:]?$|^(?:worked )?example[ \d.]{0,6}: /i;
/** "Table of contents", "Further reading" */
const NAVIGATION_HEADING =
  /^(?:table of contents?|(?:today['’]s )?agenda|see also|(?:further|recommended|suggested) readings?|bibliography|works cited|(?:useful|external|related) (?:links|notes)|to[- ]?do)$/i;
/** "References" or "Sources", which can also be a subject: the sources of vitamin C. */
const SOURCES_HEADING = /^(?:references?|sources?|resources|readings?|links)$/i;
/** "(2019)", "Smith, 2019", "pp. 12", "https://" */
const CITATION = /[(,] ?(?:19|20)\d\d\b|\bpp?\. ?\d|https?:/;
/** The end of "Enzymes (cont.)" or "Enzymes, continued". */
const CONTINUATION_MARK = /(?:,| [-–—])? \(?cont(?:inued|['’]?d)?\.?\)?$/i;

export function removeContinuationMark(heading: string): string {
  return heading.replace(CONTINUATION_MARK, '');
}

export function isGenericHeading(text: string): boolean {
  return GENERIC_HEADING.test(text);
}

export function isWorkedExampleHeading(text: string): boolean {
  return WORKED_EXAMPLE_HEADING.test(text);
}

/** Returns whether a list that starts with `firstItem` under `heading` only points to other text. */
export function isNavigationList(heading: string, firstItem: string): boolean {
  return (
    NAVIGATION_HEADING.test(heading) || (SOURCES_HEADING.test(heading) && CITATION.test(firstItem))
  );
}
