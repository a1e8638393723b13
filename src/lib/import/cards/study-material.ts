import { isPlainPoint } from './node-role';
import { isPictureRemark } from './picture-remarks';
import { isListLine, type Line } from '../lines/line';
import type { OutlineNode } from '../outline/outline-node';

/** The lines at the top of a page in which it names its course and its writer. */
const HEADER_LINE_COUNT = 15;
/** Some titles in a table of contents look like pairs: "Case study: Owls". */
const MAX_SUBTITLE_SHARE = 0.7;

/** "Table of contents", "Further reading" */
const NAVIGATION_HEADING =
  /table of contents?|contents? overview|(?:lecture|chapter|today['’]s) outline|list of headings.*|file details|(?:today['’]s )?agenda|see also|(?:further|recommended|suggested|required|additional) (?:readings?|resources|texts|(?:text)?books)|nav(?:igation)? links|bibliography|works cited|(?:useful|external|related) (?:links|notes)|related|end of (?:\w+ )?(?:test|exam|paper|quiz)|to[- ]?do/;
/** "Announcements", "Grading criteria" */
const ADMINISTRATION_HEADING =
  /announcements?|administrivia|office hours|syllabus|submission instructions|sample runs?|class activity|grading (?:criteria|policy|scheme)|(?:course|exam|midterm|assignment|tests?) (?:info(?:rmation)?|logistics|outline|schedule|syllabus|format|structure|resources|description)|(?:preparation for |for )?next (?:class|lecture|week)|topic checklist|score yourself|(?:scoring|marking) guide|mark summary/;
const NON_STUDY_HEADING = new RegExp(
  `^[^a-z]{0,8}(?:${NAVIGATION_HEADING.source}|${ADMINISTRATION_HEADING.source})$`,
  'i',
);
/** "Grading" or "Marks", which can also be a subject: the grading of a tumour. */
const GRADING_HEADING = /^(?:grading|grades?|marks|marking scheme|assessments?|evaluation)$/i;
/** "20% Midterm" or "Labs: 10%": the weight of a part of a course. */
const COURSE_WEIGHT =
  /^(?=.*\d ?(?:%|marks)).*\b(?:midterm|finals?|exams?|quiz(?:zes)?|assignments?|homework|projects?|labs?|participation|coursework)\b/i;
/** "Learning objectives", which some students go on to answer. */
const OBJECTIVES_HEADING = /^(?:learning|lesson|course|unit) (?:objectives|outcomes|goals)$/i;
/** "Contents" or "Outline", which can also be a subject: the contents of a cell. */
const CONTENTS_HEADING = /^(?:contents|outline|topics(?: covered)?|today)$/i;
/** "References" or "Sources", which can also be a subject: the sources of vitamin C. */
const SOURCES_HEADING = /^(?:references?|sources?|resources|readings?|links)$/i;
/** "(2019)", "Smith, 2019", "Nature 2019, 12:3", "pp. 12", "https://" */
const CITATION =
  /[(,] ?(?:19|20)\d\d\b|\b(?:19|20)\d\d[,;] ?\d|\bpp?\. ?\d|https?:|\b(?:[Ss]lides|[Tt]extbook|[Cc]hapter \d)|^(?:Author|Accessed):/;
/** "Explain why owls hoot", "Understand flight". The steps of a method start with other verbs. */
const TASK_START =
  /^(?:explain|describe|discuss|understand|prove|show that|be able to|know|learn|write (?:an?|and) |state (?:that|the|what)|recogni[sz]e|recall and|distinguish between|critically |design an? |propose )/i;
/** "Answer all questions", "Choose the best answer": an exam's directions to the candidate. */
const EXAM_DIRECTION =
  /^(?:(?:instructions|directions): )?(?:answer (?:all|both|each|any|every|the following)\b|(?:choose|circle|select) the (?:best|correct) (?:answer|option))/i;
/** "Instructions", which can also be a subject: the instructions of a processor. */
const DIRECTIONS_HEADING = /^(?:instructions|directions)(?: to candidates)?$/i;

/** The end of "2.1 Wings . . . . . . 14" or "Wings.......14" in a table of contents. */
const DOT_LEADER = /(?:(?: \.){6} *\d*|\.{5} *\d+)$/;
/** A page or section number that a PDF has put on a line of its own: "12", "4.1". */
const LONE_NUMBER = /^\d{1,3}(?:\.\d{1,2}){0,2}$/;
/** "[4]" alone on a line. */
const CITATION_MARK = /^\[\d{1,3}\]$/;
/** "https://example.org", "N/A", "TODO", or the "(2 marks)" of a question without its answer. */
const PLACEHOLDER_BACK =
  /^(?:https?:\/\/\S+|N\/A|TODO|TB[ACD]|\?{2,}|\.{2,}|…|[([]\d+ (?:marks?|points?|pts)[)\]])$/;
/** The line that the StackEdit editor appends to a page. */
const EDITOR_FOOTER = 'Written with StackEdit.';
/** "Lecturer", "Due date" */
const COURSE_FIELD =
  /^(?:professor|instructor|lecturer|teacher|semester|course(?: code| name)?|credits|ects.*|e-?mail|office(?: hours)?|due(?: date)?|student(?: name| id| number)?|journal|doi|pmid|tags)$/i;
/** "Author" or "Date", which is a fact to learn unless the page is recent: see `RECENT_YEAR`. */
const DOCUMENT_FIELD =
  /^(?:authors?|date|name|title|class(?: ?room)?|subject|created|published|updated|type|topic|module|lecture|notes|section|room|tim(?:e|ings?)|location|status|source)$/i;
/** The "status:: " of a Dataview field. A flashcard has a space on both sides of "::" or none. */
const DATAVIEW_KEY = /^[a-z][\w-]*:: /;
/** "BIO 241" or "BIO241 |" before the date of a lecture. */
const COURSE_CODE = /^[A-Z]{2,5} ?\d{3}(?: \|)?$/;
/** "lee@example.org" */
const EMAIL_ADDRESS = /^[\w.-]+@[\w-]+\.[\w.]+$/;
/** "2024" */
const RECENT_YEAR = /\b20[12]\d\b/;

function isTask(node: OutlineNode | undefined): boolean {
  if (!node || !isPlainPoint(node)) return false;
  return node.line.kind === 'checkbox' || TASK_START.test(node.line.text);
}

function isCitation({ line }: OutlineNode): boolean {
  return CITATION.test(line.text);
}

function hasCitation(node: OutlineNode): boolean {
  return isCitation(node) || node.children.some(isCitation);
}

function hasCourseWeight({ line, children }: OutlineNode): boolean {
  return COURSE_WEIGHT.test(line.text) || children.some(hasCourseWeight);
}

function isPageContents(children: OutlineNode[]): boolean {
  const pairCount = children.filter(({ line }) => line.pair).length;
  return (
    children.every(({ line }) => isListLine(line)) &&
    pairCount < children.length * MAX_SUBTITLE_SHARE
  );
}

/** Returns whether the lines under `heading` point to other text, run the course or set tasks. */
export function isNonStudySection(heading: string, { line, children }: OutlineNode): boolean {
  if (NON_STUDY_HEADING.test(heading)) return true;
  if (CONTENTS_HEADING.test(heading))
    return line.headingLevel !== null && isInPageHeader(line) && isPageContents(children);
  if (GRADING_HEADING.test(heading)) return children.some(hasCourseWeight);
  if (OBJECTIVES_HEADING.test(heading)) return children.every(isPlainPoint);
  if (DIRECTIONS_HEADING.test(heading))
    return children.some((child) => EXAM_DIRECTION.test(child.line.text));
  return SOURCES_HEADING.test(heading) && children.some(hasCitation);
}

/** Returns whether most of `children` are exercises or objectives without an answer. */
export function isTaskList(children: OutlineNode[]): boolean {
  if (children.length < 2 || !(isTask(children[0]) || isTask(children[1]))) return false;
  return children.filter(isTask).length > children.length / 2;
}

export function isInPageHeader({ startIndex }: Line): boolean {
  return startIndex < HEADER_LINE_COUNT;
}

export function isCourseFieldName(name: string): boolean {
  return COURSE_FIELD.test(name);
}

function isCourseField({ line: { pair } }: OutlineNode): boolean {
  if (pair?.separator !== 'colon' && pair?.separator !== 'bold') return false;
  return (
    COURSE_FIELD.test(pair.front) ||
    EMAIL_ADDRESS.test(pair.back) ||
    (DOCUMENT_FIELD.test(pair.front) && RECENT_YEAR.test(pair.back))
  );
}

function isHeaderField(node: OutlineNode, front: string): boolean {
  if (!isInPageHeader(node.line)) return false;
  if (!node.parent && DATAVIEW_KEY.test(node.line.text)) return true;
  if (COURSE_CODE.test(front) && RECENT_YEAR.test(node.line.text.slice(front.length))) return true;
  if (!COURSE_FIELD.test(front) && !DOCUMENT_FIELD.test(front)) return false;
  const pairs = (node.parent?.children.slice(0, HEADER_LINE_COUNT) ?? [node]).filter(
    ({ line }) => line.pair && line.headingLevel === null,
  );
  // A word list can have "teacher: maestro" among its many pairs.
  return pairs.filter(isCourseField).length >= pairs.length / 4;
}

/** Returns whether the leaf `node` is about the page or a missing picture, and not its subject. */
export function isNonStudyLine(node: OutlineNode): boolean {
  const { kind, text, pair, media, isAfterBlank } = node.line;
  const isAnswer = pair?.separator === 'questionMark' || node.parent?.line.isQuestion;
  if (kind === 'code' || media.length > 0 || isAnswer) return false;
  if (pair && (PLACEHOLDER_BACK.test(pair.back) || isHeaderField(node, pair.front))) return true;
  if (pair && SOURCES_HEADING.test(pair.front) && CITATION.test(pair.back)) return true;
  if (node.line.headingLevel === null && isPictureRemark(node.line)) return true;
  if (kind !== 'text') return false;
  if (text === EDITOR_FOOTER) return true;
  if (CITATION_MARK.test(text) || EXAM_DIRECTION.test(text) || DOT_LEADER.test(text.slice(-20)))
    return true;
  return isAfterBlank && node.parent?.children[0] !== node && LONE_NUMBER.test(text);
}
