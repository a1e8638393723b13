import { buildQuestion } from './build-question';
import { gradeResponse } from './grade-response';

const QUIZ_FRONT = 'Which are gases?\nA) Neon\nB) Iron\nC) Argon';

/** Builds the question for the first of `notes`. Each is `[front, back, overrides]`. */
function askFirstCard(
  notes,
  { kinds = ['choice', 'typed'], shouldSwapSides = false, seed = 1 } = {},
) {
  const cards = notes.map(([front, back, overrides], index) => ({
    id: `card-${index}`,
    setId: 'set-1',
    noteId: null,
    kind: 'basic',
    variant: 0,
    topic: '',
    front,
    back,
    frontMedia: [],
    backMedia: [],
    occlusionBoxes: [],
    ...overrides,
  }));
  return buildQuestion(cards[0], cards, { kinds, shouldSwapSides, seed });
}

function listDistractors(notes, request?) {
  const { options } = askFirstCard(notes, request);
  return options
    .filter(({ isCorrect }) => !isCorrect)
    .map(({ text }) => text)
    .sort();
}

describe('distractors', () => {
  const OTHER_NOTES = [
    ['Capital', 'Paris'],
    ['River', 'Nile'],
    ['Peak', 'Etna'],
  ];

  test('offers years for a year', () => {
    const notes = [
      ['Hastings', '1066'],
      ...OTHER_NOTES,
      ['Armada', '1588'],
      ['Waterloo', '1815'],
      ['Somme', '1916'],
    ];

    expect(listDistractors(notes)).toEqual(['1588', '1815', '1916']);
  });

  test('offers the same attribute of other topics', () => {
    const notes = [
      ['Class', 'loop diuretic', { topic: 'Furosemide' }],
      ['Watch for', 'low potassium', { topic: 'Furosemide' }],
      ['Class', 'glycoside', { topic: 'Digoxin' }],
      ['Class', 'beta blocker', { topic: 'Metoprolol' }],
      ['Class', 'statin', { topic: 'Atorvastatin' }],
    ];

    expect(listDistractors(notes)).toEqual(['beta blocker', 'glycoside', 'statin']);
  });

  test.each([
    ['the same answer', ['enorme', 'Big, large.']],
    ['a synonym in the answer', ['amplio', 'large']],
    ['another answer to the same prompt', ['Grande', 'great']],
    ['an answer to an alternative of the prompt', ['alto; grande', 'tall']],
    ['an answer to the same prompt in one other topic', ['grande', 'great', { topic: 'Unit 2' }]],
    ['an empty answer', ['nada', '']],
    ['a quiz answer', [QUIZ_FRONT, 'A) Neon']],
    ['a yes', ['Is it?', 'Yes']],
  ])('never offers %s', (_, note) => {
    expect(listDistractors([['grande', 'big, large'], note, ['rojo', 'red']])).toEqual(['red']);
  });

  test('offers a repeated answer once', () => {
    expect(
      listDistractors([
        ['azul', 'blue'],
        ['rojo', 'red'],
        ['colorado', 'red'],
      ]),
    ).toEqual(['red']);
  });

  test('offers fronts under Swap', () => {
    expect(listDistractors(OTHER_NOTES, { shouldSwapSides: true })).toEqual(['Peak', 'River']);
  });

  test('offers fronts for a reverse card', () => {
    const notes = [
      ['azul', 'blue', { kind: 'reverse' }],
      ['rojo', 'red'],
      ['gris', 'grey', { kind: 'reverse' }],
    ];

    expect(listDistractors(notes)).toEqual(['gris', 'rojo']);
  });

  test('does not offer a deletion that is visible in the prompt', () => {
    const front = '{{c1::Paris}} is in {{c2::France}}';
    const notes = [1, 2].map((variant) => [
      front,
      '',
      { kind: 'cloze', variant, noteId: 'note-1' },
    ]);

    expect(listDistractors([...notes, ['Italy', 'Rome']])).toEqual(['Rome']);
  });

  test('proposes both true and false answers across seeds', () => {
    const proposals = [1, 2, 3, 4, 5, 6].map(
      (seed) => askFirstCard(OTHER_NOTES, { kinds: ['trueFalse'], seed }).proposal.isCorrect,
    );

    expect(new Set(proposals)).toEqual(new Set([true, false]));
  });
});

describe('kind', () => {
  test.each([
    ['a short answer', ['Capital', 'Paris']],
    ['a cloze deletion', ['{{c1::Paris}} is large', '', { kind: 'cloze', variant: 1 }]],
    ['an image prompt', ['', 'Robin', { frontMedia: ['a.jpg'] }]],
  ])('asks to type %s that has no distractor', (_, note) => {
    expect(askFirstCard([note]).kind).toBe('typed');
  });

  test.each([
    ['a long answer', ['Osmosis', 'Water crossing a membrane toward more solute']],
    ['an empty answer', ['A line of verse', '']],
    ['a formula', ['Area', '\\(r^2\\)']],
    ['a deletion inside a formula', ['\\(a = {{c1::b}}\\)', '', { kind: 'cloze', variant: 1 }]],
    ['an image answer', ['Robin', '', { backMedia: ['a.jpg'] }]],
    ['an occlusion', ['', '', { kind: 'occlusion', variant: 1, frontMedia: ['a.jpg'] }]],
    ['a quiz without a key', [QUIZ_FRONT, '']],
  ])('self-grades %s', (_, note) => {
    expect(askFirstCard([note]).kind).toBe('selfGraded');
  });

  test('separates a labelled explanation from the answer', () => {
    expect(askFirstCard([['Capital', 'Paris\nExplanation: Since 987.']])).toMatchObject({
      expectedText: 'Paris',
      explanation: 'Since 987.',
    });
  });
});

describe('quiz cards', () => {
  test('keeps the options of the card under Swap', () => {
    expect(
      askFirstCard([[QUIZ_FRONT, 'A) Neon\nC) Argon\nBoth are noble.']], { shouldSwapSides: true }),
    ).toMatchObject({
      prompt: { text: 'Which are gases?' },
      options: [
        { text: 'Neon', isCorrect: true },
        { text: 'Iron', isCorrect: false },
        { text: 'Argon', isCorrect: true },
      ],
      explanation: 'Both are noble.',
    });
  });

  test.each(['C', 'argon'])('reads the handwritten key "%s"', (back) => {
    expect(askFirstCard([[QUIZ_FRONT, back]]).expectedText).toBe('C) Argon');
  });

  test('reads an option of several lines', () => {
    const { options } = askFirstCard([['Which?\nA) x = 1\nend\nB) x = 2', 'A) x = 1\nend']]);

    expect(options[0]).toMatchObject({ text: 'x = 1\nend', isCorrect: true });
  });

  test.each([
    [[2, 0], 'correct'],
    [[0], 'incorrect'],
    [[0, 1, 2], 'incorrect'],
  ])('grades the selection %j as %s', (selectedIndexes, expectedStatus) => {
    const question = askFirstCard([[QUIZ_FRONT, 'A) Neon\nC) Argon']]);

    expect(gradeResponse(question, { selectedIndexes, typedText: '' })).toBe(expectedStatus);
  });
});
