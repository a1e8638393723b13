import { buildCardSearchText, normalizeSearchText } from './normalize-search-text';

test.each([
  ['Élève', 'eleve'],
  ['E\u0301le\u0300ve', 'eleve'],
  ['Straße STRAẞE', 'strasse strasse'],
  ['Øresund Łódź Œuvre Æsir', 'oresund lodz oeuvre aesir'],
  ['Đường', 'duong'],
  ['İstanbul ılık', 'istanbul ilik'],
  ['ΛΟΓΟΣ λόγος', 'λογοσ λογοσ'],
  ['Москва Ёлка', 'москва елка'],
  ['שָׁלוֹם', 'שלום'],
  ['أَحْمَـد', 'احمد'],
  ['Lord’s “word”', 'lord\'s "word"'],
  ['1914–18', '1914-18'],
  ['H₂O ﬁsh ＡＢ', 'h2o fish ab'],
  ['ｶﾞ', 'ガ'],
  ['co\u00ADoperate', 'cooperate'],
  ['one  two\nthree\t four\u00A0five', 'one two three four five'],
])('normalizes %j to %j', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

test.each(['किताब', 'தமிழ்', 'กิน', 'がっこう', 'パン', '한국', '≠', '🐦'])(
  'leaves %s unchanged',
  (text) => {
    expect(normalizeSearchText(text)).toBe(text);
  },
);

test('separates the sides of a card with its only line break', () => {
  expect(buildCardSearchText({ front: 'A\nB', back: 'C\nD' })).toBe('a b\nc d');
});
