import { parseNotes } from '@/lib/import/parse-notes';

import { SAMPLE_SCENE } from '../../../../dev/sample-data/memorization-texts';

const SPEECHES = [
  ['OLD KEEPER', 'Who is there? Speak!'],
  ['MARIAN', 'A friend. May I come in?'],
  ['OLD KEEPER', 'What do you want?'],
  ['MARIAN', 'Light.'],
];

function formatScript(formatSpeech = (name, text) => `${name}: ${text}`) {
  return SPEECHES.map(([name, text]) => formatSpeech(name, text)).join('\n');
}

function listRoleCards(text, role = 'MARIAN') {
  return parseNotes(text, 'auto', { role }).cards.map(({ front, back }) => [front, back]);
}

test.each([
  ['a colon', (name, text) => `${name}: ${text}`],
  ['a period', (name, text) => `${name}. ${text}`],
  ['a line of its own', (name, text) => `${name}\n${text}`],
  ['a period and a line break', (name, text) => `${name}.\n${text}\n`],
  ['bold type', (name, text) => `**${name}:** ${text}\n`],
])('reads speakers marked by %s', (_, formatSpeech) => {
  expect(listRoleCards(formatScript(formatSpeech))).toEqual([
    ['OLD KEEPER: Who is there? Speak!', 'A friend. May I come in?'],
    ['OLD KEEPER: What do you want?', 'Light.'],
  ]);
});

test('reads names that are not in capitals', () => {
  const text = 'Mrs. Vane.  Are you cold?\n\nTom.  I am.\n\nMrs. Vane.  Come in.\n\nTom.  May I?';

  expect(listRoleCards(text, 'Tom')[1]).toEqual(['Mrs. Vane: Come in.', 'May I?']);
});

test('reads a Chinese script', () => {
  const text = '老王：谁在那里？\n小李：是我！\n老王：进来吧。\n小李：谢谢。';

  expect(listRoleCards(text, '小李')[0]).toEqual(['老王: 谁在那里？', '是我！']);
});

test.each(['auto', 'verse'])('makes no cards in the %s format until a role is chosen', (format) => {
  expect(parseNotes(SAMPLE_SCENE, format)).toMatchObject({
    cards: [],
    skippedLines: [],
    script: { role: null },
  });
});

test('lists the roles by their number of speeches', () => {
  expect(parseNotes(SAMPLE_SCENE, 'auto').script.roles).toEqual([
    { name: 'MARIAN', speechCount: 4 },
    { name: 'KEEPER', speechCount: 3 },
    { name: 'BOY', speechCount: 1 },
  ]);
});

test('takes no repeated stage direction for a speaker', () => {
  const text = formatScript((name, speech) => `${name}\n${speech}\nExit`);

  expect(parseNotes(text, 'auto').script.roles).toHaveLength(2);
});

test('ignores a role that the script lacks', () => {
  expect(parseNotes(SAMPLE_SCENE, 'auto', { role: 'HAMLET' }).script.role).toBeNull();
});

test('prompts the rest of a long speech with its own previous line', () => {
  expect(listRoleCards(SAMPLE_SCENE)[2][0]).toBe(
    'MARIAN: And asked each boat what it had seen of him.',
  );
});

test('shows the stage direction that follows a cue', () => {
  expect(listRoleCards(SAMPLE_SCENE)[3][0]).toBe(
    'KEEPER: The oil is nearly gone.\n[He turns away.]',
  );
});

test('takes no cue from an earlier scene', () => {
  const text = `${formatScript()}\n\nSCENE II. The quay.\n\nMARIAN: He is home.`;

  expect(listRoleCards(text).at(-1)).toEqual(['You open the scene', 'He is home.']);
});

test.each([
  ['MARIAN (softly): He is home.', '[softly] He is home.'],
  ['MARIAN: He is home. (She sits.)', 'He is home. [She sits.]'],
  ['MARIAN: He is home.\nExit Keeper', 'He is home.\n[Exit Keeper]'],
  ['MARIAN: [_Aside._] He is home.', '[Aside.] He is home.'],
  ['MARIAN: He is (I think) home.', 'He is (I think) home.'],
])('brackets the stage directions of %j', (speech, expectedBack) => {
  expect(listRoleCards(`${formatScript()}\nBOY: Look!\n${speech}`).at(-1)[1]).toBe(expectedBack);
});

test.each([
  ['acronyms', 'CPU: Central processing unit\nRAM: Random access memory\nGPU: Graphics processor'],
  ['acronyms for sentences', "IDK: I don't know.\nILY: I love you.\nHRU: How are you?"],
  ['an acronym with two meanings', 'MS: Multiple sclerosis.\nMS: Mitral stenosis.\nPE: Embolism.'],
  ['labelled questions', 'QUESTION: Who am I?\nANSWER: You are Tom.\n'.repeat(2)],
  ['labelled questions in German', 'Frage: Wer singt?\nAntwort: Die Amsel.\n'.repeat(2)],
  ['notes with repeated fields', 'Digoxin\nCLASS: A glycoside.\nUSE: Heart failure.\n\n'.repeat(2)],
  [
    'a conjugation outline',
    'Singular:\n- I was running.\n\nPlural:\n- We were running.\n\n'.repeat(2),
  ],
  [
    'proofs',
    'Inductive Step:\nWe assume that it holds.\n\nConclusion:\nWe have shown it.\n\n'.repeat(2),
  ],
  ['lyrics', 'VERSE\nI walk the wood.\n\nCHORUS\nWill you come?\n\n'.repeat(2)],
])('finds no script in %s', (_, text) => {
  expect(parseNotes(text, 'auto').script).toBeUndefined();
});

test('parses a script as notes on request', () => {
  const { cards } = parseNotes(SAMPLE_SCENE, 'auto', { shouldIgnoreScript: true });

  expect(cards.length).toBeGreaterThan(0);
});

test('reads the title before a role is chosen', () => {
  expect(parseNotes(`The Lighthouse\n\n${formatScript()}`, 'auto')).toMatchObject({
    title: 'The Lighthouse',
    skippedLines: [],
  });
});
