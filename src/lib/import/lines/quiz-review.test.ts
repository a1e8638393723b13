import { listSides } from '../../../../test/support/short-outline';
import { parseNotes } from '../parse-notes';

const FRONT = 'Which hoots?\nA) Lark\nB) Owl';

describe('a review from Moodle', () => {
  const HEADER = 'Question 1\nIncorrect\nMark 0.00 out of 1.00\nFlag question\nQuestion text\n';
  const FEEDBACK = '\nFeedback\nYour answer is incorrect.\nThe correct answer is: Owl';

  test.each([
    'Select one:\na. Lark\nb. Owl',
    'Select one:\na. Lark Incorrect\nb. Owl',
    'Question 1 Select one:\na.\n\nLark\nb.\n\nOwl',
    '\nQuestion 1Answer\n\na.\nLark\n\nb.\nOwl',
  ])('gives the correct answer to the options %j', (options) => {
    expect(listSides(`${HEADER}Which hoots?\n${options}${FEEDBACK}`)).toEqual([[FRONT, 'B) Owl']]);
  });

  test('leaves out the answer that the student typed', () => {
    expect(listSides(`${HEADER}Which hoots?\nAnswer: Lark${FEEDBACK}`)).toEqual([
      ['Which hoots?', 'Owl'],
    ]);
  });

  test('gives the feedback of the teacher as the explanation', () => {
    const text = `${HEADER}Which hoots?\na. Lark\nb. Owl\nFeedback\nLarks sing.\nThe correct answer is: Owl`;

    expect(listSides(text)).toEqual([[FRONT, 'B) Owl\nLarks sing.']]);
  });

  test('leaves out the summary of the attempt', () => {
    const text = `State\tFinished\nGrade\t8.00\n${HEADER}Which hoots?\na. Lark\nb. Owl${FEEDBACK}`;

    expect(listSides(text)).toEqual([[FRONT, 'B) Owl']]);
  });

  test('reads a true-or-false question', () => {
    const text = `${HEADER}Emus fly.\nSelect one:\nTrue\nFalse\nThe correct answer is 'False'.`;

    expect(listSides(text)).toEqual([['Emus fly.\nA) True\nB) False', 'B) False']]);
  });

  test('reports none of the text of the page as skipped', () => {
    const text = `${HEADER}Which hoots?\nSelect one:\na. Lark\nb. Owl${FEEDBACK}`;

    expect(parseNotes(text, 'auto').skippedLines).toEqual([]);
  });
});

describe('a review from Canvas', () => {
  test.each([
    ['Question 1\n1 / 1 pts', '  Lark \nCorrect!\n  Owl ', 'B) Owl'],
    ['Question 1\n0 / 1 pts', 'You Answered\n  Lark \nCorrect Answer\n  Owl ', 'B) Owl'],
    ['Question 1\n1 / 1 pts', '  a. Lark \n  **b. Owl**', 'B) Owl'],
    ['IncorrectQuestion 1\n0 / 1 pts', '  **a. Lark**\n  b. Owl ', ''],
    ['Question 1\n1 pts', '  Lark \n  Owl ', ''],
  ])('below %j, gives the options %j the back %j', (header, options, expectedBack) => {
    expect(listSides(`${header}\nWhich hoots?\n${options}`)).toEqual([[FRONT, expectedBack]]);
  });

  test('gives the accepted text in place of the one that the student typed', () => {
    const text = 'Question 1\n0 / 1 pts\nThe ____ hoots.\nYou Answered\nlark\nCorrect Answers\nowl';

    expect(listSides(text)).toEqual([['The ____ hoots.', 'owl']]);
  });

  describe.each([
    ['The bird that hoots is the', '  owl '],
    ['The ______ hoots.', 'owl'],
  ])('the only response to %j', (stem, response) => {
    test('is the back if it has the full score', () => {
      expect(listSides(`Question 1\n1 / 1 pts\n${stem}\n${response}`)).toEqual([[stem, 'owl']]);
    });

    test('is on no card if it is wrong', () => {
      const cards = listSides(`IncorrectQuestion 1\n0 / 1 pts\n${stem}\n${response}`);

      expect(cards).toEqual([[stem, '']]);
    });
  });
});

test.each(['a.\nDrift\nb.\nFeedback', '  Drift\n  Feedback'])(
  'keeps an option that is also a word of the page: %j',
  (options) => {
    expect(listSides(`Question 1\n1 pts\nWhich is a loop?\n${options}`)[0][0]).toBe(
      'Which is a loop?\nA) Drift\nB) Feedback',
    );
  },
);

test('keeps the key of an ungraded question with points', () => {
  expect(listSides('Question 1\n2 pts\nWhich hoots?\nA. Lark\nB. Owl\nAnswer: B')).toEqual([
    [FRONT, 'B) Owl'],
  ]);
});

test('keeps the answer "Correct" of a question without a score', () => {
  expect(listSides('Question 1\nWhat is 2 pts called?\nCorrect')).toEqual([
    ['What is 2 pts called?', 'Correct'],
  ]);
});

test.each([
  'Mark 0.00 out of 1.00\nWhich hoots?\na. Lark\nb. Owl\nThe correct answer is: Owl',
  'Mark 0.00 out of 1.00\nWhich hoots?\na. Lark\nb. Owl\nThe correct answer is:\n\nOwl',
  '0 / 1 pts\nWhich hoots?\n  Lark\nCorrect Answer\n  Owl',
])('keeps the notes below the question %j', (question) => {
  expect(listSides(`Question 1\n${question}\n\nWhich is black?\nAnswer: Rook`)).toEqual([
    [FRONT, 'B) Owl'],
    ['Which is black?', 'Rook'],
  ]);
});

test('does not take a quiz of true-or-false questions for a script', () => {
  const text = 'Question 1\n1 / 1 pts\nEmus fly.\nTrue\nCorrect!\nFalse\n\n'.repeat(3);

  expect(listSides(text)).toEqual(Array(3).fill(['Emus fly.\nA) True\nB) False', 'B) False']));
});
