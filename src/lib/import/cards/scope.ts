import type { OutlineDraft } from './card-draft';
import { MAX_POINT_COUNT } from './group-evenly';
import { isNumberedOutline, isPlainPoint, type Siblings } from './node-role';
import { isNonStudySection, isTaskList } from './study-material';
import { isExerciseHeading, isProofLabel, isWorkedExampleHeading } from '../lines/heading-patterns';
import { isListLine } from '../lines/line';
import { hasDependentStart } from '../lines/sentence-patterns';
import { countWords, endsInColon } from '../lines/text-patterns';
import type { OutlineNode } from '../outline/outline-node';

const MAX_NAME_WORD_COUNT = 4;
const MIN_DESCRIPTION_WORD_COUNT = 10;

/** The "three kinds" of "There are three kinds". */
const COUNT = /\b(?:two|three|four|five|six|seven|eight|[2-9]) (?:[a-z]+ )?[a-z]+s\b/i;

/**
 * - `terms`: every numbered node can be a card, as a pair, a question or a parent.
 * - `mostlyTerms`: more than half of them can.
 * - `plain`: most are plain points, and none is a paragraph or has children.
 * - `points`: the others.
 */
export type ListStyle = 'terms' | 'mostlyTerms' | 'plain' | 'points';

/** The context that the children of one node share. */
export type Scope = Siblings & {
  draft: OutlineDraft | null;
  isInLongOutline: boolean;
  /** Whether an ancestor in a long outline is the heading of an example or an exercise. */
  isInExercise: boolean;
  /** Whether the lines are no study material, such as a table of contents, and give no cards. */
  isSkipped: boolean;
  /** Whether the parent's back is incomplete without the children that are cards themselves. */
  mustListEveryChild: boolean;
  /** Set when the first numbered child needs it. */
  listStyle: ListStyle | null;
  /** Whether the children mostly have one answer each. Set when the first card needs it. */
  isGlossary: boolean | null;
};

function isName(text: string): boolean {
  return countWords(text) <= MAX_NAME_WORD_COUNT && !hasDependentStart(text);
}

/** Returns whether `children` are a list of names, of which only some are explained. */
function isListOfNames(children: OutlineNode[]): boolean {
  return children.every(
    (child) => isListLine(child.line) && (!isPlainPoint(child) || isName(child.line.text)),
  );
}

/** A sentence above the other children describes their parent, and is a whole answer. */
function startsWithDescription([first]: OutlineNode[]): boolean {
  if (!first || !isPlainPoint(first) || endsInColon(first.line.text)) return false;
  return countWords(first.line.text) >= MIN_DESCRIPTION_WORD_COUNT;
}

/** The one plain point below "Three stages", beside three pairs, would be a wrong answer alone. */
function hasOnePointAmongCards(children: OutlineNode[]): boolean {
  if (children.length > MAX_POINT_COUNT || startsWithDescription(children)) return false;
  const cardNodes = children.filter((child) => isListLine(child.line) && !isPlainPoint(child));
  return cardNodes.length > 1 && cardNodes.length === children.length - 1;
}

function isEnumeration({ node }: OutlineDraft, isLongOutline: boolean): boolean {
  const { line, children } = node;
  if (children.length < 2) return false;
  if (isLongOutline)
    return endsInColon(line.text) || isListOfNames(children) || hasOnePointAmongCards(children);
  return endsInColon(line.text) && COUNT.test(line.text);
}

/** Returns the scope of the nodes without a parent. */
export function createRootScope(rootNodes: OutlineNode[], isInLongOutline: boolean): Scope {
  return {
    draft: null,
    parentRole: null,
    isInLongOutline,
    isInExercise: false,
    hasPoint: false,
    isNumberedOutline: isNumberedOutline(rootNodes, null),
    isWorkedExample: false,
    isSkipped: false,
    mustListEveryChild: false,
    listStyle: null,
    isGlossary: false,
  };
}

/** Returns the scope of the children of `draft`, which itself is in `outerScope`. */
export function createScope(draft: OutlineDraft, outerScope: Scope): Scope {
  const { node, role, card } = draft;
  const { children, line } = node;
  const { isInLongOutline } = outerScope;
  const isParent = role === 'parent';
  const isWorkedExample =
    (isParent && isWorkedExampleHeading(card.front)) ||
    (role === 'pair' && isProofLabel(card.front));
  const isSection = isInLongOutline && line.headingLevel !== null;
  const hasPoint = children.some(isPlainPoint);
  return {
    draft,
    parentRole: role,
    isInLongOutline,
    isInExercise:
      outerScope.isInExercise || (isSection && (isWorkedExample || isExerciseHeading(card.front))),
    hasPoint,
    isNumberedOutline: isNumberedOutline(children, node),
    isWorkedExample,
    isSkipped:
      isParent &&
      (isSection || !outerScope.isGlossary) &&
      (isNonStudySection(card.front, node) || (isInLongOutline && isTaskList(children))),
    mustListEveryChild: isParent && hasPoint && isEnumeration(draft, isInLongOutline),
    listStyle: null,
    isGlossary: null,
  };
}

/** Returns the scope of the children of a point, which join the same back as the point itself. */
export function createPointScope({ line }: OutlineNode, outerScope: Scope): Scope {
  return {
    ...outerScope,
    isNumberedOutline: true,
    hasPoint: true,
    mustListEveryChild: outerScope.isInLongOutline && (endsInColon(line.text) || isName(line.text)),
    listStyle: null,
    isGlossary: null,
  };
}
