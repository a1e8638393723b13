/** "Causes", "Key points": a heading that means nothing without the one above it. */
const GENERIC_HEADING =
  /^[^a-z]{0,8}(?:(?:key|some|simple|more|formal|quick|main|common|other|general|important|basic|clinical|diagnostic|nursing|medical|risk|side|adverse|vital) )?(?:overview|intro(?:duction)?|summary|definitions?|examples?|notes?|types?|causes?|signs(?: (?:and|&) symptoms)?|symptoms|diagnos\w+|treatments?|management|(?:dis)?advantages|pros|cons|benefits|features|characteristics|properties|functions?|uses?|steps|process|effects|factors|points|terms|concepts|manifestations|complications|interventions|considerations|assessment|etiology|prevention|structure|techniques|methods?|challenges|examinations?|findings|components|elements|applications|limitations|rules|formulas?|results?|facts|details|basics|background|purpose|solution|proof|ideas|problems?|issues|answers?|strengths|weaknesses|evaluation|procedure|mechanisms?|consequences|description|conclusions?|recap|review|takeaways|terminology|general|other|misc|goals?|motivation|implementation|syntax|usage|use cases|commands|questions|interpretation|walkthrough|diagram|how it works)$/i;
/** "Week 3", "Problem 2", "4.1", "b)", "Tuesday": a heading that only counts. */
const POSITION_HEADING =
  /^(?:(?:lecture|chapter|unit|week|lesson|module|topic|part|section|day|class|problem|question|exercise|task) #?[\dIVX.]+|q\d+|(?:mon|tues|wednes|thurs|fri)day|[\d.-]+|\(?[a-h][.)])$/i;
/** "29-09-2025 15:00", "Monday, May 3rd 2024", "Lecture - 3 May 2024" */
const DATE_HEADING =
  /^\W?(?:[a-z]+\W{1,3})?(?:\d\d?[-/.]\d\d?[-/.]20[12]\d|20[12]\d-\d\d-\d\d|\d\d?\w{0,2} [a-z]{3,9},? 20[12]\d|[a-z]{3,9} \d\d?\w{0,2},? 20[12]\d)[\d:\] ]*$/i;
/** "Problem 7", "Homework 2: Lift", "Motivating example" */
const EXERCISE_HEADING =
  /^[^a-z]{0,8}(?:problem|exercise|homework|assignment|task) #?\d|\bexample\b/i;
/** "Example 2: Flight", "Worked examples", "Proof". The plural "Examples" lists facts instead. */
const WORKED_EXAMPLE_HEADING =
  /^(?:worked examples?|example|exercise(?= \d)|solution|answer|proof|pf)(?: #?[\d.]{1,6})?[.:]?$|^(?:worked )?example[ \d.]{0,6}: /i;
/** "Theorem", "Lemma 2.1", "Thm.": the label of a statement, which does not name its subject. */
const STATEMENT_LABEL =
  /^(?:theorem|thm|lemma|corollary|proposition|prop|claim|fact|remark|property|special case)\.?(?: [\d.]{1,8})?$/i;
/** "Slide 12", "Slides 3-5" */
const SLIDE_LABEL = /^slides? [\d-]{1,7}$/i;
/** "Proof", "Pf." */
const PROOF_LABEL = /^(?:proof|pf)\.?$/i;
/** "Definition 2.1", "Def." */
const DEFINITION_LABEL = /^def(?:inition|n)?\.?(?: [\d.]{1,8})?$/i;
/** "Key takeaways", "Summary": a heading above statements that have no order. */
const SUMMARY_HEADING =
  /\b(?:takeaways|summary|recap|notes|points|facts|ideas|tips|conclusions?):?$/i;
/** The end of "Enzymes (cont.)" or "Enzymes, continued". */
const CONTINUATION_MARK = /(?:,| [-–—])? \(?cont(?:inued|['’]?d)?[.…]{0,3}\)?$/i;

export function removeContinuationMark(heading: string): string {
  return heading.replace(CONTINUATION_MARK, '');
}

export function isGenericHeading(text: string): boolean {
  return GENERIC_HEADING.test(text);
}

export function isDateHeading(text: string): boolean {
  return DATE_HEADING.test(text);
}

export function isExerciseHeading(text: string): boolean {
  return EXERCISE_HEADING.test(text);
}

export function isStatementLabel(text: string): boolean {
  return STATEMENT_LABEL.test(text);
}

export function isSlideLabel(text: string): boolean {
  return SLIDE_LABEL.test(text);
}

export function isProofLabel(text: string): boolean {
  return PROOF_LABEL.test(text);
}

export function isDefinitionLabel(text: string): boolean {
  return DEFINITION_LABEL.test(text);
}

export function isSummaryHeading(text: string): boolean {
  return SUMMARY_HEADING.test(text);
}

export function isSubjectlessHeading(text: string): boolean {
  return POSITION_HEADING.test(text) || isDateHeading(text) || isGenericHeading(text);
}

export function isWorkedExampleHeading(text: string): boolean {
  return WORKED_EXAMPLE_HEADING.test(text);
}
