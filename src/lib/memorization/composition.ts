// React Native reports no composition events, so these rules infer from the letters themselves
// whether an input method is still composing them.

const HAN_CHARACTER = /[\u3007\u3400-\u9FFF\u{20000}-\u{2FA1F}]/u;
const HIRAGANA = /[ぁ-ゖ]/;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_OFFSET = 0x60;
const LATIN_LETTER = /[a-z]/;

/** The keys that produce a letter. Two Hangul initials typed in a row merge into a cluster. */
const KEYSTROKES: Record<string, string> = {
  ...{ ぁ: 'あ', ぃ: 'い', ぅ: 'う', ぇ: 'え', ぉ: 'お', っ: 'つ', ゃ: 'や', ゅ: 'ゆ', ょ: 'よ' },
  ...{ ㄳ: 'ㄱㅅ', ㄵ: 'ㄴㅈ', ㄶ: 'ㄴㅎ', ㄺ: 'ㄹㄱ', ㄻ: 'ㄹㅁ', ㄼ: 'ㄹㅂ' },
  ...{ ㄽ: 'ㄹㅅ', ㄾ: 'ㄹㅌ', ㄿ: 'ㄹㅍ', ㅀ: 'ㄹㅎ', ㅄ: 'ㅂㅅ' },
  // The Thai and Lao vowel "am" belongs to the preceding grapheme cluster.
  ...{ '\u0E33': '', '\u0EB3': '' },
};
const COMPOSED_LETTER = new RegExp(`[${Object.keys(KEYSTROKES).join('')}]`, 'g');

/** The letters through which repeated taps cycle on one key of a Japanese or Korean keypad. */
const KEY_CYCLES = [
  'あいうえお かきくけこ さしすせそ たちつてと なにぬねの はひふへほ まみむめも やゆよ らりるれろ わをん',
  'ㄱㅋㄲ ㄴㄹ ㄷㅌㄸ ㅂㅍㅃ ㅅㅎㅆ ㅈㅊㅉ ㅇㅁ',
].flatMap((keys) => keys.normalize('NFKD').split(' '));

/** Replaces katakana, small kana and Hangul clusters with the letters that are typed for them. */
export function foldComposedLetters(text: string): string {
  return text
    .replace(KATAKANA, (letter) => String.fromCharCode(letter.charCodeAt(0) - KATAKANA_OFFSET))
    .replace(COMPOSED_LETTER, (letter) => KEYSTROKES[letter] ?? letter);
}

/** Returns whether `letter` only spells the sound of `expectedLetter`, as pinyin and romaji do. */
export function isPhoneticInput(letter: string, expectedLetter: string): boolean {
  if (HAN_CHARACTER.test(expectedLetter)) return !HAN_CHARACTER.test(letter);
  return HIRAGANA.test(expectedLetter) && LATIN_LETTER.test(letter);
}

/** Returns whether further taps on the key of `letter` turn it into `expectedLetter`. */
export function canCycleTo(letter: string, expectedLetter: string): boolean {
  return KEY_CYCLES.some(
    (cycle) => cycle.includes(letter) && cycle.indexOf(letter) < cycle.indexOf(expectedLetter),
  );
}
