import { createNoteConverter } from './note-converter';

const FIELDS = { Word: '食[た]べる', Meaning: '<b>eat</b>', Note: 'verb', Blank: ' <br>' };

/** Converts a note with `fields`, a map from name to HTML. By default each template has a card. */
function convertNote(
  fields,
  templates,
  { isCloze = false, ordinals = [...templates.keys()] } = {},
) {
  const noteType = {
    isCloze,
    fieldNames: Object.keys(fields),
    templates: templates.map(([question, answer]) => ({ name: 'Recall', question, answer })),
  };
  const note = { noteTypeId: '1', fields: Object.values(fields) };
  return createNoteConverter(new Map([['1', noteType]]))(
    note,
    ordinals.map((ordinal) => ({ ordinal })),
  );
}

function convertCloze(text, ordinals) {
  const template = [
    '<h1>Anatomy</h1>{{cloze:Text}}',
    '<h1>Anatomy</h1>{{cloze:Text}}<br>{{Extra}}',
  ];
  return convertNote({ Text: text, Extra: 'More' }, [template], { isCloze: true, ordinals });
}

describe('a front', () => {
  test.each([
    ['{{ Meaning }}', 'eat'],
    ['{{Meaning}}{{#Note}} ({{Note}}){{/Note}}', 'eat (verb)'],
    ['{{Meaning}}{{#Blank}}?{{/Blank}}{{^Blank}}!{{/Blank}}', 'eat!'],
    ['{{furigana:Word}}', '食[た]べる'],
    ['{{kanji:Word}}', '食べる'],
    ['{{text:kana:Word}}', 'たべる'],
    ['{{edit:Meaning}}', 'eat'],
    ['{{Meaning}}{{type:Word}}{{tts ja_JP:Word}}{{hint:Note}}', 'eat'],
    ['{{Card}}: {{Meaning}}{{Deck}}{{Tags}}', 'Recall: eat'],
    ['{{Meaning}}<script>const a = {{Word}}; b({{c}})</script><!-- {{Old}} -->', 'eat'],
    ['{{Meaning}} <a href="https://example.org/{{Note}}">Look up</a>', 'eat'],
    ['Loading<script>show(`{{Meaning}}`)</script>', 'eat'],
  ])('renders %s as "%s"', (question, expected) => {
    const { notes } = convertNote(FIELDS, [[question, '{{Note}}']]);

    expect(notes[0].content.front).toBe(expected);
  });

  test('omits the logo of its template', () => {
    const { notes } = convertNote(FIELDS, [['{{Word}}<img src="_logo.png">', '{{Note}}']]);

    expect(notes[0].content.frontMedia).toEqual([]);
  });
});

describe('a back', () => {
  test.each([
    ['follows the divider', '{{Word}}', 'Q: {{Word}}<hr id="answer">{{Meaning}}', 'eat'],
    ['omits FrontSide', '{{Word}}', '{{FrontSide}}<br>{{Meaning}}', 'eat'],
    ['omits a repeated front', '{{Word}}', '{{Word}}<br>{{Meaning}}', 'eat'],
    ['keeps a reading that the front hid', '{{kanji:Word}}', '{{furigana:Word}}', '食[た]べる'],
    ['shows a typed answer', '{{Word}}{{type:Meaning}}', '{{FrontSide}}', 'eat'],
    ['gains the hint of the front', '{{Word}}{{hint:Note}}', '{{Meaning}}', 'eat\n\nNote: verb'],
    [
      'gains a collapsed field',
      '{{Word}}',
      '{{Meaning}}<div hidden>{{Note}}</div>',
      'eat\n\nNote: verb',
    ],
  ])('%s', (_behavior, question, answer, expected) => {
    const { notes } = convertNote(FIELDS, [[question, answer]]);

    expect(notes[0].content.back).toBe(expected);
  });
});

describe('several templates', () => {
  test('become independent cards unless they mirror each other', () => {
    const { notes } = convertNote(FIELDS, [
      ['{{Word}}', '{{Meaning}}'],
      ['{{Meaning}}', '{{Word}} {{Note}}'],
    ]);

    expect(notes).toMatchObject([{ cards: [{ kind: 'basic' }] }, { cards: [{ kind: 'basic' }] }]);
  });

  test('keep a forward card whose reverse has an empty front', () => {
    const conversion = convertNote(FIELDS, [
      ['{{Word}}', '{{Blank}}'],
      ['{{Blank}}', '{{Word}}'],
    ]);

    expect(conversion).toMatchObject({
      notes: [{ cards: [{ kind: 'basic' }] }],
      skippedCards: [{ reason: 'emptyFront' }],
    });
  });

  test.each(['{{#Note}}{{Word}}', '{{Word}}{{/Note}}', '{{Word', '{{Unknown}}'])(
    'skip only the card of the malformed %s',
    (question) => {
      const { skippedCards } = convertNote(FIELDS, [
        ['{{Word}}', '{{Meaning}}'],
        [question, ''],
      ]);

      expect(skippedCards).toEqual([
        { reason: 'unreadableTemplate', cardCount: 1, excerpt: '食[た]べる' },
      ]);
    },
  );
});

test.each([
  [{ Front: 'a'.repeat(2000), Back: 'b'.repeat(4000) }, []],
  [{ Front: 'a'.repeat(2001), Back: 'b' }, ['textTooLong']],
  [{ Front: 'a', Back: 'b'.repeat(4001) }, ['textTooLong']],
])('applies the length limits, case %#', (fields, expectedReasons) => {
  const { skippedCards } = convertNote(fields, [['{{Front}}', '{{Back}}']]);

  expect(skippedCards.map(({ reason }) => reason)).toEqual(expectedReasons);
});

describe('a cloze note', () => {
  test('becomes siblings that share its text', () => {
    const { notes } = convertCloze('{{c1::<b>SA</b> node::where}} sets the {{c2::pace}}', [0, 1]);

    expect(notes).toMatchObject([
      {
        content: { front: 'Anatomy\n{{c1::SA node::where}} sets the {{c2::pace}}', back: 'More' },
        cards: [
          { kind: 'cloze', variant: 1 },
          { kind: 'cloze', variant: 2 },
        ],
      },
    ]);
  });

  test('reveals the deletions that have no card', () => {
    const { notes } = convertCloze('{{c1::a {{c2::b}} {{c3::c::hint}}}} {{c4::d}}', [0, 2]);

    expect(notes[0].content.front).toBe('Anatomy\n{{c1::a b {{c3::c::hint}}}} d');
  });

  test('asks a deletion with two numbers on both cards', () => {
    const { notes } = convertCloze('{{c1,2::a}}', [0, 1]);

    expect(notes[0].cards).toMatchObject([{ variant: 1 }, { variant: 2 }]);
  });

  test('moves a deleted image to the back', () => {
    const { notes } = convertCloze('Aorta: {{c1::<img src="a.png">}}', [0]);

    expect(notes).toMatchObject([
      { content: { front: 'Anatomy\nAorta: […]', frontMedia: [], backMedia: ['a.png'] } },
    ]);
  });

  test('skips a card whose deletion is gone', () => {
    const { skippedCards } = convertCloze('{{c1::a}} b', [0, 1]);

    expect(skippedCards).toEqual([{ reason: 'emptyFront', cardCount: 1, excerpt: 'a b' }]);
  });
});
