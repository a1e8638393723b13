import { checkTypedAnswer } from './check-typed-answer';

const CORRECT_PAIRS = {
  'case, spacing and punctuation': [
    ['  PARIS ', 'Paris.'],
    ['newyork', 'New York'],
    ['cómo estás', '¿Cómo estás?'],
    ['buen día', '¡Buen día!'],
    ["l'eau", 'l’eau'],
    ['dont', 'don’t'],
    ['usa', 'U.S.A.'],
    ['t cell', 'T-cell'],
    ['covid 19', 'COVID-19'],
    ['cafe\u0301', 'café'],
    ['?', '?'],
  ],
  'numbers and signs': [
    ['-5', '−5'],
    ['5mg', '5 mg'],
    ['.5', '0.5'],
    ['1000000', '1,000,000'],
    ['60-100', '60–100'],
    ['h2o', 'H₂O'],
    ['9.8 m/s2', '9.8 m/s²'],
    ['6.02x10^23', '6.02 × 10²³'],
    ['1,2,3', '1, 2, 3'],
    ['1 1/2', '1½'],
    ['cos x-sin x', 'cos x - sin x'],
    ['1945.', '1945'],
    ['Ca2+', 'Ca²⁺'],
  ],
  'optional parts': [
    ['run', '(to) run'],
    ['to run', '(to) run (fast)'],
    ['friends', 'friend(s)'],
    ['color', 'colo(u)r'],
    ['sodium', 'Sodium (Na+)'],
    ['bank', 'bank [money; finance]'],
    ['60-100', '60–100 (bpm)'],
  ],
  alternatives: [
    ['large', 'big; large'],
    ['car', 'car / automobile'],
    ['large, big', 'big; large'],
    ['car/automobile', 'car / automobile'],
  ],
  'CJK text': [
    ['你好', '你好。'],
    ['ＡＢＣ', 'abc'],
    ['食べる', '食[た]べる'],
    ['たべる', '食[た]べる'],
    ['お茶', 'お 茶[ちゃ]'],
    ['紅茶', '紅茶（こうちゃ）'],
  ],
};

const NEAR_PAIRS = {
  accents: [
    ['el murcielago', 'el murciélago'],
    ['ete', 'été'],
    ['strasse', 'Straße'],
  ],
  'one edit in a long word': [
    ['mitocondria', 'mitochondria'],
    ['recieve', 'receive'],
    ['the nucleous', 'the nucleus'],
    ['Londan', 'London'],
    ['спосибо', 'спасибо'],
  ],
};

const INCORRECT_PAIRS = {
  'missing text': [
    ['', 'Paris'],
    [' ', ''],
    ['?', '!'],
    ['...', '(none)'],
    [';', 'big; large'],
  ],
  'short words and several edits': [
    ['house', 'horse'],
    ['the bat', 'the cat'],
    ['planet', 'plant'],
    ['hypertension', 'hypotension'],
    ['vitamin D', 'vitamin K'],
    ['vitamin', 'vitamin K'],
  ],
  signs: [
    ['5', '-5'],
    ['+5', '-5'],
    ['C', 'C++'],
    ['Cl', 'Cl-'],
    ['ab', 'a-b'],
    ['sin x', '-sin x'],
    ['x > 3', 'x < 3'],
    ['50', '50%'],
    ['=', '!='],
    ['n', 'n!'],
    ['f(x)', "f'(x)"],
  ],
  digits: [
    ['314', '3.14'],
    ['25', '2,5'],
    ['5', '.5'],
    ['102', '10²'],
    ['12', '1, 2'],
    ['31', '3:1'],
    ['1234568', '1234567'],
    ['XXVIII', 'XXXVIII'],
    ['chapter1', 'chapter'],
  ],
  units: [
    ['5 mg', '5 mcg'],
    ['5', '5 mg'],
    ['km', 'km/h'],
  ],
  'required brackets': [
    ['2', '2(x + 1)'],
    ['2x+1', '2(x + 1)'],
    ['Ca2', 'Ca(OH)2'],
    ['sin', 'sin(x)'],
    ['iron oxide', 'iron(III) oxide'],
    ['to', '(to) run'],
    ['finance', 'bank (money; finance)'],
    ['x +', 'x + (a)'],
  ],
  alternatives: [
    ['big; small', 'big; large'],
    ['1', '1/2'],
    ['Paris; Rome', 'Paris'],
  ],
  'CJK text': [
    ['かき', 'かぎ'],
    ['中华人民共和图', '中华人民共和国'],
    ['ありがとうございまし', 'ありがとうございます'],
  ],
};

describe.each([
  ['correct', CORRECT_PAIRS],
  ['nearMatch', NEAR_PAIRS],
  ['incorrect', INCORRECT_PAIRS],
])('%s', (expectedStatus, pairsByRule) => {
  describe.each(Object.entries(pairsByRule))('%s', (_, pairs) => {
    test.each(pairs)('"%s" for "%s"', (typedText, expectedText) => {
      expect(checkTypedAnswer(typedText, expectedText)).toBe(expectedStatus);
    });
  });
});

test.each([
  ['adduction', 'abduction'],
  ['papa', 'papá'],
])('rejects "%s" for "%s" when it is the answer of another card', (typedText, expectedText) => {
  expect(checkTypedAnswer(typedText, expectedText, ['Adduction', '(la) papa'])).toBe('incorrect');
});

test('accepts an exact answer that another card shares', () => {
  expect(checkTypedAnswer('Paris', 'Paris', ['Paris'])).toBe('correct');
});
